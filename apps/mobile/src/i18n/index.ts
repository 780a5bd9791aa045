import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as zhHans from './zh-Hans';
import * as zhHant from './zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof zhHans };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    'zh-Hans': { translation: zhHans },
    'zh-Hant': { translation: zhHant satisfies Record<keyof typeof zhHans, object> },
  },
  lng: 'zh-Hans',
  fallbackLng: false,
  // Otherwise every lookup also resolves the parent language "zh", which has no text.
  load: 'currentOnly',
  initAsync: false,
  showSupportNotice: false,
  // Text components do not interpret markup.
  interpolation: { escapeValue: false },
});
