import type { Page } from '@playwright/test';
import * as zhHans from '@wakaba/mobile/src/i18n/zh-Hans';
import type * as zhHant from '@wakaba/mobile/src/i18n/zh-Hant';

import { locateWordRows, pressButton, typeText } from './app';

export const SHORT_WORD = { kana: 'のりかえる', kanji: '乗り換える', meaning: '换乘，转车' };

/** Every field is at its length limit. */
export const LONGEST_WORD = {
  kana: 'しゅっぱつ'.repeat(20),
  kanji: '出発する。'.repeat(20),
  meaning: '出发，动身；（比喻）开始做新的事，起步。'.repeat(25),
};

/** Adds `word` to an empty library and waits for the preview of its card. */
export async function openCardOfNewWord(
  page: Page,
  word: typeof SHORT_WORD,
  text: typeof zhHant = zhHans,
) {
  await pressButton(page, text.word.form.addTitle);
  for (const field of ['kana', 'kanji', 'meaning'] as const) {
    await typeText(page, text.word.fields[field], word[field]);
  }
  await pressButton(page, text.common.save);
  await locateWordRows(page).click();
  const savedToast = page.getByText(`「${word.kanji}」`);
  await savedToast.waitFor({ state: 'hidden' });
  await pressButton(page, text.wordDetail.saveCard);
  await page.getByRole('img', { name: text.imageExport.wordCard.title }).waitFor();
}
