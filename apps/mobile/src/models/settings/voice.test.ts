import { compareVoices, isJapaneseVoice, selectVoice } from './voice';

function buildVoice(overrides) {
  return { id: 'kyoko', name: 'Kyoko', language: 'ja-JP', isEnhanced: false, ...overrides };
}

it.each([
  ['ja-JP', true],
  ['ja', true],
  ['ja_JP', true],
  ['jpn-JPN', true],
  ['zh-CN', false],
  ['jam-JM', false],
])('tells whether the language %s is Japanese', (language, expected) => {
  expect(isJapaneseVoice(buildVoice({ language }))).toBe(expected);
});

it.each([
  ['an enhanced voice before a standard one', { id: 'otoya', isEnhanced: true }, { id: 'kyoko' }],
  [
    'a natural voice before a synthetic one',
    { id: 'com.apple.voice.compact.ja-JP.Kyoko' },
    { id: 'com.apple.eloquence.ja-JP.Eddy' },
  ],
  [
    'an offline voice before an enhanced network voice',
    { id: 'ja-jp-x-jab-local' },
    { id: 'ja-jp-x-htm-network', isEnhanced: true },
  ],
  ['voices of one kind by id', { id: 'ja-jp-x-htm-local' }, { id: 'ja-jp-x-jab-local' }],
])('orders %s', (_title, first, second) => {
  expect([second, first].map(buildVoice).sort(compareVoices)).toMatchObject([first, second]);
});

it('selects no voice when none is installed', () => {
  expect(selectVoice([], 'kyoko')).toBeNull();
});
