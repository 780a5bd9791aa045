import { wordInputSchema } from './word';

const VALID_INPUT = {
  kana: 'たべる',
  kanji: '食べる',
  meaning: '吃',
  pos: 'verb2',
  stars: 3,
  note: '',
};

function listErrors(overrides) {
  const { error } = wordInputSchema.safeParse({ ...VALID_INPUT, ...overrides });
  return error?.issues.map((issue) => issue.message) ?? [];
}

it.each(['コーヒー', '～さん', 'ゴールデン・ウィーク', 'きれい［な］', 'Tシャツ', 'ｶﾞｽ'])(
  'accepts the kana %s',
  (kana) => {
    expect(listErrors({ kana })).toEqual([]);
  },
);

it.each([
  [{ kana: '\u3000' }, 'kanaRequired'],
  [{ kana: '食べる' }, 'kanaContainsKanji'],
  [{ kana: 'taberu' }, 'kanaInvalid'],
  [{ meaning: ' ' }, 'meaningRequired'],
])('rejects %j with %s', (overrides, expectedError) => {
  expect(listErrors(overrides)).toEqual([expectedError]);
});

it.each([
  ['kana', 100],
  ['kanji', 100],
  ['meaning', 500],
  ['note', 2000],
])('limits %s to %i characters', (field, maxLength) => {
  expect(listErrors({ [field]: 'あ'.repeat(maxLength) })).toEqual([]);
  expect(listErrors({ [field]: 'あ'.repeat(maxLength + 1) })).toEqual([`${field}TooLong`]);
});

it('turns a blank kanji or note into null', () => {
  expect(wordInputSchema.parse({ ...VALID_INPUT, kanji: ' ' })).toMatchObject({
    kanji: null,
    note: null,
  });
});
