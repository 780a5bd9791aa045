import { subDays } from 'date-fns';

import { TEST_TIME } from '../../../testing/factories';
import { buildAnswers, insertSession } from '../../../testing/practice-history';
import { createTestDevice, renderWithProviders } from '../../../testing/render';
import { listLabels } from '../../../testing/statistics-screens';

it('acceptance check 10, statistics: shows two bars with percentages and five empty days', async () => {
  const device = await createTestDevice();
  await insertSession(device.library, {
    startedAt: subDays(TEST_TIME, 4),
    answers: buildAnswers({ correctCount: 3, wrongCount: 2 }),
  });
  await insertSession(device.library, {
    answers: buildAnswers({ correctCount: 9, wrongCount: 1 }),
  });

  await renderWithProviders(device, 'Statistics');

  expect(listLabels('chart-day')).toEqual([
    '1 月 2 日，没有练习',
    '1 月 3 日，没有练习',
    '1 月 4 日，正确率 60%，5 题答对 3 题',
    '1 月 5 日，没有练习',
    '1 月 6 日，没有练习',
    '昨天，没有练习',
    '今天，正确率 90%，10 题答对 9 题',
  ]);
});
