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
  ['ゲーム', null, 'noun', ['げーむ', 'ge-mu', 'gēmu', 'ゲ-ム', 'ゲ－ム'], ['げむ']],
  ['しんにゅう', '侵入', 'noun', ['shinnyuu', 'sinnnyuu'], ['shinyuu']],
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
  ['きっぷ', 'kippu', 'きっぷ'],
  ['たべる', 'tab', 'たb'],
  ['てんいん', 'tennin', 'てんいん'],
  ['てんにん', 'tennin', 'てんにん'],
  ['きっぷ', 'きっぷ', null],
  ['きっぷ', '切符', null],
])('for %s, convertTypedRomaji converts %s to %s', (kana, answerText, expected) => {
  expect(convertTypedRomaji(buildPracticeWord(kana, '释义'), answerText)).toBe(expected);
});

describe('gradeTypedAnswer', () => {
  it.each([
    ['熱い', '热', true],
    ['熱い', '热，烫', false],
    [null, '热，烫', true],
  ])('for あつい (%s, %s), grades the homophone 暑い (热) as %s', (kanji, meaning, expected) => {
    const word = buildPracticeWord('あつい', meaning, { kanji });
    const homophone = buildPracticeWord('あつい', '热', { kanji: '暑い' });

    expect(gradeTypedAnswer(word, [homophone], '暑い').isCorrect).toBe(expected);
  });

  it.each([
    ['ああ', true],
    ['えっ', false],
  ])('for あっ with the hint あ, grades the synonym %s as %s', (answerText, expected) => {
    const [word, ...synonyms] = ['あっ', 'ああ', 'えっ'].map((kana) =>
      buildPracticeWord(kana, '啊'),
    );

    expect(gradeTypedAnswer(word, synonyms, answerText).isCorrect).toBe(expected);
  });

  it('rejects a synonym that fits the hint but not the note in the meaning', () => {
    const word = buildPracticeWord('あれ', '那个（离双方都远的）');
    const synonyms = [
      buildPracticeWord('それ', '那个（离听话人近的）'),
      buildPracticeWord('あの', '那个（后接名词）'),
    ];

    expect(gradeTypedAnswer(word, synonyms, 'あの').isCorrect).toBe(false);
  });
});
