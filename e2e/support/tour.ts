import { test, type Page } from '@playwright/test';
import * as zhHans from '@wakaba/mobile/src/i18n/zh-Hans';
import * as zhHant from '@wakaba/mobile/src/i18n/zh-Hant';

const VARIANTS = [
  { name: 'light', colorScheme: 'light', locale: 'zh-CN', text: zhHans, width: 390, height: 844 },
  {
    name: 'dark-wide',
    colorScheme: 'dark',
    locale: 'zh-CN',
    text: zhHans,
    width: 430,
    height: 932,
  },
  {
    name: 'traditional-narrow',
    colorScheme: 'light',
    locale: 'zh-TW',
    text: zhHant,
    width: 320,
    height: 640,
  },
] as const;

const SAFE_AREA_INSETS = { top: 28, bottom: 16 };
const ANIMATION_DURATION_MS = 600;

export interface Tour {
  page: Page;
  /** The app's text in the variant's language, for finding controls by their labels. */
  text: typeof zhHant;
  /** Writes screenshots/<variant>/<name>.png. */
  saveScreenshot: (name: string) => Promise<void>;
}

/** Runs `runTour` once per combination of theme, language and screen size. */
export function defineTour(title: string, runTour: (tour: Tour) => Promise<void>) {
  for (const { name: variantName, colorScheme, locale, text, ...viewport } of VARIANTS) {
    test.describe(variantName, () => {
      test.use({ colorScheme, locale, viewport, deviceScaleFactor: 2 });

      test(title, async ({ page, context }) => {
        const devTools = await context.newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

        async function saveScreenshot(name: string) {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          await page.screenshot({ path: `../screenshots/${variantName}/${name}.png` });
        }
        await runTour({ page, text, saveScreenshot });
      });
    });
  }
}
