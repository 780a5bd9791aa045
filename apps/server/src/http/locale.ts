import type { IncomingHttpHeaders } from 'node:http';
import type { ApiLocale } from '@wakaba/contracts';
import Negotiator from 'negotiator';

const CHINESE_TAG = /^zh\b/i;
const TRADITIONAL_TAG = /^zh-(hant|tw|hk|mo)\b/i;

/** Uses the most preferred Chinese tag of `Accept-Language`. Its script overrides its region. */
export function getRequestLocale(request: { headers: IncomingHttpHeaders }): ApiLocale {
  const tag = new Negotiator(request).languages().find((language) => CHINESE_TAG.test(language));
  return tag && TRADITIONAL_TAG.test(tag) ? 'zh-Hant' : 'zh-Hans';
}
