import { resolveDeviceLocale } from './device-locale';

it.each(['zh-Hant', 'zh-TW', 'zh-HK', 'zh-MO', 'zh-Hant-CN', 'zh-hant-us'])(
  'gives Traditional Chinese for %s',
  (languageTag) => {
    expect(resolveDeviceLocale([languageTag])).toBe('zh-Hant');
  },
);

it.each(['zh', 'zh-CN', 'zh-SG', 'zh-Hans', 'zh-Hans-HK', 'zh-Hans-TW', 'en-HK', 'ja-JP'])(
  'gives Simplified Chinese for %s',
  (languageTag) => {
    expect(resolveDeviceLocale([languageTag])).toBe('zh-Hans');
  },
);

it.each([
  [['ja-JP', 'zh-TW', 'zh-CN'], 'zh-Hant'],
  [['en-US', 'zh-CN', 'zh-TW'], 'zh-Hans'],
])('follows the first Chinese language of %j', (languageTags, expectedLocale) => {
  expect(resolveDeviceLocale(languageTags)).toBe(expectedLocale);
});

it('gives Simplified Chinese when the device lists no language', () => {
  expect(resolveDeviceLocale([])).toBe('zh-Hans');
});
