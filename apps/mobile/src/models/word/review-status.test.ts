import { countDaysUntilReview, getLearningStage } from './review-status';

it.each([
  [0, 0, 'new'],
  [4, 20, 'learning'],
  [4, 21, 'mastered'],
])(
  'classifies %d attempts with a %d-day interval as %s',
  (attemptCount, intervalDays, expected) => {
    expect(getLearningStage({ attemptCount, intervalDays })).toBe(expected);
  },
);

it.each([
  ['an overdue review', new Date(2027, 0, 2), 0],
  ['a review later today', new Date(2027, 0, 8, 23, 59), 0],
  ['a review just after midnight', new Date(2027, 0, 9, 0, 1), 1],
])('counts local dates until %s', (_title, dueDate, expected) => {
  const currentTime = new Date(2027, 0, 8, 23, 50).getTime();

  expect(countDaysUntilReview(dueDate.getTime(), currentTime)).toBe(expected);
});
