import { expect, test, type Page } from '@playwright/test';

import { locateWordRows, openApp, pressButton, pressControl, typeText } from '../support/app';

const WORDS = [
  { kana: 'たべる', kanji: '食べる', meaning: '吃' },
  { kana: 'としょかん', kanji: '図書館', meaning: '图书馆' },
  { kana: 'しずか', kanji: '静か', meaning: '安静' },
  { kana: 'コンビニ', kanji: '', meaning: '便利店' },
  { kana: 'およぐ', kanji: '泳ぐ', meaning: '游泳' },
  { kana: 'きっぷ', kanji: '切符', meaning: '票' },
  { kana: 'あめ', kanji: '雨', meaning: '雨' },
  { kana: 'てがみ', kanji: '手紙', meaning: '信' },
  { kana: 'びょういん', kanji: '病院', meaning: '医院' },
  { kana: 'つくえ', kanji: '机', meaning: '桌子' },
];

/** The meaning of the one word that is answered wrongly, in mode C. */
const WRONG_MEANING = '医院';

async function readPromptWord(page: Page, field: 'kana' | 'meaning') {
  const prompt = await page.getByTestId(field).innerText();
  const word = WORDS.find((candidate) => candidate[field] === prompt);
  if (!word) throw new Error(`No entry of WORDS has the ${field} "${prompt}"`);
  return word;
}

/** Runs one round per word, and stays on the results. */
async function runPractice(page: Page, answerRound: () => Promise<void>) {
  await pressButton(page, '开始练习');
  for (let roundNumber = 1; roundNumber <= WORDS.length; roundNumber += 1) {
    await expect(page.getByText(`${roundNumber}/10`, { exact: true })).toBeVisible();
    await answerRound();
  }
}

async function submitAnswer(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  await pressButton(page, /下一题|查看结果/);
}

async function closeResults(page: Page, expectedScore: string) {
  await expect(page.getByLabel(`答对 ${expectedScore}`)).toBeVisible();
  await pressButton(page, '完成');
}

/** FlashList recycles its cells, so document order is not the order on screen. */
function readTopRow(page: Page) {
  return locateWordRows(page).evaluateAll(
    (rows) =>
      rows.sort(
        (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
      )[0]?.textContent,
  );
}

async function sortAscending(page: Page, sortName: string) {
  await pressButton(page, '排序方式');
  await pressControl(page, 'radio', sortName);
  await pressControl(page, 'radio', '升序');
  await pressButton(page, '完成');
}

test('ten words are added, found, practised in each mode and kept across a restart', async ({
  page,
}) => {
  test.slow();
  const rows = locateWordRows(page);
  await openApp(page);

  await test.step('add', async () => {
    for (const { kana, kanji, meaning } of WORDS) {
      await pressButton(page, '添加单词');
      await typeText(page, '假名', kana);
      await typeText(page, '汉字', kanji);
      await typeText(page, '释义', meaning);
      await pressButton(page, '保存');
    }
    await expect(page.getByText('共 10 个')).toBeVisible();
  });

  await test.step('sort and search', async () => {
    await sortAscending(page, '五十音');
    await expect.poll(() => readTopRow(page)).toContain('あめ');
    await page.getByRole('searchbox').fill('tsukue');
    await expect(rows).toHaveText([/桌子/]);
  });

  await test.step('mode A, with double taps', async () => {
    await pressControl(page, 'tab', '练习');
    await pressButton(page, '输入题数');
    await typeText(page, '题数', '10');
    await pressButton(page, '完成');
    await runPractice(page, async () => {
      await pressButton(page, '显示释义');
      await page.getByRole('button', { name: '想起来了' }).dblclick();
    });
    await closeResults(page, '10/10');
  });

  for (const [direction, promptField, optionField] of [
    ['中文 → 假名', 'meaning', 'kana'],
    ['假名 → 中文', 'kana', 'meaning'],
  ] as const) {
    await test.step(`mode B, ${promptField} to ${optionField}`, async () => {
      await pressControl(page, 'radio', '四选一');
      await pressControl(page, 'radio', direction);
      await runPractice(page, async () => {
        const word = await readPromptWord(page, promptField);
        await submitAnswer(page, word[optionField]);
      });
      await closeResults(page, '10/10');
    });
  }

  await test.step('mode C', async () => {
    await pressControl(page, 'radio', '看中写日');
    await runPractice(page, async () => {
      const { kana, meaning } = await readPromptWord(page, 'meaning');
      await typeText(page, '日语答案', meaning === WRONG_MEANING ? 'byoin' : kana);
      await submitAnswer(page, '确认');
    });
    await expect(page.getByLabel('答对 9/10')).toBeVisible();
  });

  await test.step('practise the wrong word again', async () => {
    await pressButton(page, '再练错词');
    await typeText(page, '日语答案', 'byouin');
    await submitAnswer(page, '确认');
    await closeResults(page, '1/1');
  });

  await test.step('restart', async () => {
    await openApp(page);
    await expect(page.getByText('共 10 个')).toBeVisible();
    await sortAscending(page, '正确率');
    await expect(rows.filter({ hasText: WRONG_MEANING })).toContainText('80%');
    await expect(rows.filter({ hasText: '食べる' })).toContainText('100%');
  });
});
