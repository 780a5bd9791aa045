import { buildPracticeWord } from '../../../testing/practice-words';
import { buildKanaHint } from './kana-hint';

function buildHint(kana, synonymReadings) {
  const synonyms = synonymReadings.map((reading) => buildPracticeWord(reading, '同义'));
  return buildKanaHint(buildPracticeWord(kana, '同义'), synonyms);
}

it.each([
  ['きっぷ', []],
  ['あつい', ['あつい']],
])('reveals nothing of %s beside %j', (kana, synonymReadings) => {
  expect(buildHint(kana, synonymReadings)).toEqual({});
});

it.each([
  ['きっぷ', ['チケット'], 'き'],
  ['チケット', ['きっぷ'], 'チ'],
  ['おちゃわん', ['ちゃわん'], 'お'],
  ['おかあさん', ['おふくろ', 'はは'], 'おか'],
  ['コ-ヒ-', ['こうちゃ'], 'コー'],
  ['～さん', ['～くん'], 'さ'],
])('distinguishes %s from %j by the prefix %s', (kana, synonymReadings, prefix) => {
  expect(buildHint(kana, synonymReadings)).toEqual({ prefix });
});

it.each([
  ['べんきょう', ['べんきょうする'], { kanaCount: 5 }],
  ['べんきょうする', ['べんきょう'], { kanaCount: 7 }],
  ['そう', ['そうです', 'こう'], { prefix: 'そ', kanaCount: 2 }],
  ['なん／なに', ['なんの'], { kanaCount: 2 }],
  ['やすむ', ['やすみ'], { suffix: 'む', kanaCount: 3 }],
  ['め', ['ひとみ'], { kanaCount: 1 }],
])(
  'distinguishes %s from %j by %j, because a prefix would reveal over half of it',
  (kana, synonymReadings, expected) => {
    expect(buildHint(kana, synonymReadings)).toEqual(expected);
  },
);

it('does not reveal the whole reading to exclude every synonym', () => {
  expect(buildHint('その', ['あの', 'それ'])).toEqual({ prefix: 'そ' });
});
