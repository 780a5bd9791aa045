import { expect, test, type Page } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

import { openApp, pressButton, pressControl } from '../support/app';
import { LONGEST_WORD, openCardOfNewWord, SHORT_WORD } from '../support/word-card';

const STORE_URL = 'https://wakaba.example/download';
const OPAQUE_WHITE = 0xffffffff;

/** The preview downloads an image that is saved or shared. */
async function exportImage(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return PNG.sync.read(await readFile(await download.path()));
}

/** The poster's text is white, so this changes with the text and not with the gradient. */
function countWhitePixels({ data }: PNG) {
  return new Uint32Array(new Uint8Array(data).buffer).filter((pixel) => pixel === OPAQUE_WHITE)
    .length;
}

async function openShareApp(page: Page) {
  await openApp(page, { scenario: 'sampleLibrary' });
  await pressControl(page, 'tab', '设置');
  await pressButton(page, '分享');
}

for (const [deviceScaleFactor, colorScheme] of [
  [2, 'light'],
  [2.625, 'dark'],
] as const) {
  test.describe(`density ${deviceScaleFactor}, ${colorScheme} theme`, () => {
    test.use({ deviceScaleFactor, colorScheme });

    test('the QR code of the shared poster holds the store link', async ({ page }) => {
      await openShareApp(page);

      const { data, width, height } = await exportImage(page, '分享海报');

      expect(decodeQrCode(new Uint8ClampedArray(data), width, height)?.data).toBe(STORE_URL);
    });

    test('the saved word card is 1080 × 1350 pixels on white', async ({ page }) => {
      await openApp(page);
      await openCardOfNewWord(page, SHORT_WORD);

      const { data, width, height } = await exportImage(page, '保存到相册');

      expect([width, height]).toEqual([1080, 1350]);
      expect(data.readUInt32BE(0)).toBe(OPAQUE_WHITE);
    });
  });
}

test("the poster has the learner's figures only while they are turned on", async ({ page }) => {
  await openShareApp(page);
  const initialPoster = await exportImage(page, '分享海报');

  await pressControl(page, 'switch', '显示我的学习记录');
  const posterWithFigures = await exportImage(page, '分享海报');
  await pressControl(page, 'switch', '显示我的学习记录');
  const finalPoster = await exportImage(page, '分享海报');

  expect(countWhitePixels(posterWithFigures)).not.toBe(countWhitePixels(initialPoster));
  expect(countWhitePixels(finalPoster)).toBe(countWhitePixels(initialPoster));
});

test('no text of the longest valid word overlaps another on its card', async ({ page }) => {
  await openApp(page);
  await openCardOfNewWord(page, LONGEST_WORD);

  const textEdges = await page
    .getByTestId('image-canvas')
    .getByText(/./)
    .evaluateAll((elements) =>
      elements
        .map((element) => element.getBoundingClientRect())
        .flatMap(({ top, bottom }) => [top, bottom]),
    );

  expect(textEdges).toHaveLength(10);
  expect(textEdges).toEqual([...textEdges].sort((first, second) => first - second));
});
