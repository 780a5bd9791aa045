import type { Locale } from './settings';

/**
 * Picks the interface language from the device's first Chinese language tag. A script subtag
 * outranks the region: zh-HK is Traditional, and zh-Hans-HK is Simplified.
 */
export function resolveDeviceLocale(languageTags: string[]): Locale {
  const chineseTag = languageTags.find((tag) => /^zh\b/i.test(tag)) ?? '';
  return /^zh-(Hant|TW|HK|MO)\b/i.test(chineseTag) ? 'zh-Hant' : 'zh-Hans';
}
