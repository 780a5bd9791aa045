import { openApp, pressButton, pressControl, typeText } from '../support/app';
import { defineTour, type Tour } from '../support/tour';

async function openPracticeTab({ page, text }: Tour, scenario = 'sampleLibrary') {
  await openApp(page, { scenario });
  await pressControl(page, 'tab', text.common.tabs.PracticeSetup);
}

async function selectFilter({ page, text }: Tour, filterName: string, optionName: string | RegExp) {
  await pressButton(page, filterName);
  await pressControl(page, 'checkbox', optionName);
  await pressButton(page, text.common.done);
}

async function exitPractice({ page, text }: Tour) {
  await pressButton(page, text.practice.exit.label);
  await pressButton(page, text.practice.exit.confirm);
}

defineTour('practice without words', async (tour) => {
  await openPracticeTab(tour, '');
  await tour.saveScreenshot('practice-setup-empty');
});

defineTour('practice setup', async (tour) => {
  const { page, text, saveScreenshot } = tour;
  await openPracticeTab(tour);
  await pressControl(page, 'radio', text.practice.setup.multipleChoice);
  await saveScreenshot('practice-setup');
  await selectFilter(tour, text.wordbook.title, '总是记错');
  await saveScreenshot('practice-setup-too-few-words');
  await pressButton(page, text.practice.roundCount.edit);
  await typeText(page, text.practice.roundCount.label, '300');
  await pressButton(page, text.common.done);
  await saveScreenshot('practice-setup-round-count');
});

defineTour('practice of a lesson that is not imported', async (tour) => {
  await openPracticeTab(tour);
  await selectFilter(tour, tour.text.practice.setup.lessons, /^第 24 /);
  await tour.saveScreenshot('practice-setup-lesson-not-imported');
});

defineTour('recall practice', async (tour) => {
  const { page, text, saveScreenshot } = tour;
  await openPracticeTab(tour);
  await selectFilter(tour, text.wordbook.title, '总是记错');
  await pressButton(page, text.practice.setup.start);
  await saveScreenshot('practice-recall');
  const { reveal, remembered, forgot } = text.practice.recall;
  for (const grade of [forgot, forgot, remembered, remembered, remembered]) {
    await pressButton(page, reveal);
    await pressButton(page, grade);
  }
  await pressButton(page, reveal);
  await saveScreenshot('practice-recall-flipped');
  await exitPractice(tour);
  await saveScreenshot('practice-results');
});

defineTour('practice with long text', async (tour) => {
  const { page, text, saveScreenshot } = tour;
  await openPracticeTab(tour);
  await selectFilter(tour, text.word.fields.pos, text.word.posFullNames.expression);
  await pressButton(page, text.practice.setup.start);
  await pressButton(page, text.practice.recall.reveal);
  await saveScreenshot('practice-recall-long-text');
  await pressButton(page, text.practice.recall.remembered);
  await pressButton(page, text.practice.session.deleteWord);
  await pressButton(page, text.common.delete);
  await saveScreenshot('practice-results-ended-early');
});

defineTour('multiple choice practice', async (tour) => {
  const { page, text, saveScreenshot } = tour;
  await openPracticeTab(tour);
  await selectFilter(tour, text.wordbook.title, '标日初级上');
  await pressControl(page, 'radio', text.practice.setup.multipleChoice);
  await pressControl(page, 'radio', text.practice.setup.directions.B_kanaToZh);
  await pressButton(page, text.practice.setup.start);
  await saveScreenshot('practice-choice');
  await pressButton(page, text.practice.exit.label);
  await pressControl(page, 'radio', text.practice.setup.directions.B_zhToKana);
  await pressButton(page, text.practice.setup.start);
  await page.getByTestId('choice-option').first().click();
  await saveScreenshot('practice-choice-answered');
});

defineTour('writing practice', async (tour) => {
  const { page, text, saveScreenshot } = tour;
  await openPracticeTab(tour);
  await selectFilter(tour, text.wordbook.title, '东京旅行');
  await selectFilter(tour, text.word.sortKeys.stars, '3 星');
  await pressControl(page, 'radio', text.practice.modes.C);
  await pressButton(page, text.practice.setup.start);
  await typeText(page, text.practice.write.field, 'kipu');
  await saveScreenshot('practice-write');
  await pressButton(page, text.practice.write.submit);
  await saveScreenshot('practice-write-wrong');
});
