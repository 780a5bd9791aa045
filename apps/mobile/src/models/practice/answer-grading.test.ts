import { buildPracticeWord } from '../../../testing/practice-words';
import { convertTypedRomaji, gradeTypedAnswer, isAnswerCorrect } from './answer-grading';

describe.each([
  [
    'たべる',
    '食べる',
    'verb2',
    ['たべる', 'タベル', 'ﾀﾍﾞﾙ', '食べる', 'taberu', 'ＴＡＢＥＲＵ', 'たべます', '食べます'],
    ['たべた', '食る', '', ' '],
  ],
  [
    'ダイエット',
    null,
    'noun',
    ['タ\u3099イエット', 'タ\u309bイエット', 'ﾀﾞｲｴｯﾄ'],
    ['タイエット', 'ダイエツト'],
  ],
  ['びょういん', '病院', 'noun', ['byouin', 'ビョウイン', 'びょういn'], ['びよういん', 'byoin']],
  ['こんにちは', null, 'expression', ['konnichiha', 'konnnitiha'], ['konichiha']],
  ['てんいん', '店員', 'noun', ['tenninn', "ten'in"], ['tenin']],
  ['ゲーム', null, 'noun', ['げーむ', 'ge-mu', 'ゲ-ム'], ['げむ']],
  ['ノ-ト', null, 'noun', ['ノート'], ['ノト']],
  ...['\uff5e', '\u301c', '~'].map((tilde) => [
    `${tilde}さん`,
    null,
    'other',
    ['さん', '〜さん'],
    ['～'],
  ]),
  ['きれい［な］', null, 'na-adj', ['きれい', 'きれいな'], ['な']],
  ['なん／なに', '何', 'noun', ['なん', 'なに', '何'], ['なんなに']],
  [
    'おはようございます。',
    null,
    'expression',
    ['おはようございます', 'ohayou gozaimasu'],
    ['おはよう'],
  ],
  ['シーディー', 'CD', 'noun', ['CD', 'cd'], ['dvd']],
])('isAnswerCorrect for %s (%s, %s)', (kana, kanji, pos, correctAnswers, wrongAnswers) => {
  it.each(correctAnswers)('accepts "%s", with or without surrounding spaces', (answerText) => {
    expect(isAnswerCorrect({ kana, kanji, pos }, answerText)).toBe(true);
    expect(isAnswerCorrect({ kana, kanji, pos }, ` ${answerText}\u3000`)).toBe(true);
  });

  it.each(wrongAnswers)('rejects "%s"', (answerText) => {
    expect(isAnswerCorrect({ kana, kanji, pos }, answerText)).toBe(false);
  });
});

it.each([
  ['kippu', 'きっぷ'],
  ['tab', 'たb'],
  ['きっぷ', null],
  ['切符', null],
])('convertTypedRomaji converts %s to %s', (answerText, expected) => {
  expect(convertTypedRomaji(answerText)).toBe(expected);
});

it.each([
  ['热', 'あつい', '热', true],
  ['热，烫', 'あつい', '热', false],
  ['热', 'あつさ', '热', false],
])(
  'gradeTypedAnswer for あつい (%s) grades the kanji of %s (%s) as %s',
  (meaning, synonymKana, synonymMeaning, expected) => {
    const word = buildPracticeWord('あつい', meaning, { kanji: '熱い' });
    const kanji = synonymKana.replace('あつ', '暑');
    const synonym = buildPracticeWord(synonymKana, synonymMeaning, { kanji });

    expect(gradeTypedAnswer(word, [synonym], kanji).isCorrect).toBe(expected);
  },
);
