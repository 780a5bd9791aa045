import { buildPracticeWord } from '../../../testing/practice-words';
import { buildKanaHint } from './synonyms';

it.each([
  ['きっぷ', [], null],
  ['あつい', ['あつい'], null],
  ['きっぷ', ['チケット'], { prefix: 'き', kanaCount: null }],
  ['チケット', ['きっぷ'], { prefix: 'チ', kanaCount: null }],
  ['おかあさん', ['おふくろ', 'はは'], { prefix: 'おか', kanaCount: null }],
  ['カード', ['かるた'], { prefix: 'カー', kanaCount: null }],
  ['～さん', ['～くん'], { prefix: 'さ', kanaCount: null }],
  ['ははおや', ['はは'], { prefix: 'ははお', kanaCount: null }],
  ['はは', ['ははおや'], { prefix: '', kanaCount: 2 }],
  ['はは', ['ははおや', 'ママ'], { prefix: 'は', kanaCount: 2 }],
])('distinguishes %s from %j with %j', (kana, synonymReadings, expected) => {
  const synonyms = synonymReadings.map((reading) => buildPracticeWord(reading, '同义'));

  expect(buildKanaHint(buildPracticeWord(kana, '同义'), synonyms)).toEqual(expected);
});
