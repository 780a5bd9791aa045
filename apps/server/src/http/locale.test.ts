import { expect, it } from 'vitest';
import { getRequestLocale } from './locale';

it.each([
  ['zh-Hant', 'zh-Hant'],
  ['zh-TW,zh;q=0.9', 'zh-Hant'],
  ['en, zh-Hant-HK;q=0.8', 'zh-Hant'],
  ['zh-Hans', 'zh-Hans'],
  ['zh-Hans-TW', 'zh-Hans'],
  ['zh-Hant;q=0.5, zh-CN', 'zh-Hans'],
  ['ja', 'zh-Hans'],
  [undefined, 'zh-Hans'],
])('reads Accept-Language %s as %s', (header, expected) => {
  expect(getRequestLocale({ headers: { 'accept-language': header } })).toBe(expected);
});
