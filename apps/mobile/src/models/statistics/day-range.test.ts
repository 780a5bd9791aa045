/**
 * Chile changes its clocks at midnight: 3 April 2027 repeats 23:00, and 5 September has no 00:00.
 *
 * @jest-environment ./testing/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
import { millisecondsToHours } from 'date-fns';

import { listDayRanges } from './day-range';

it('runs from local midnight to the next local midnight', () => {
  expect(listDayRanges(Date.parse('2027-01-08T23:30-03:00'), 1)).toEqual([
    { startAt: Date.parse('2027-01-08T00:00-03:00'), endAt: Date.parse('2027-01-09T00:00-03:00') },
  ]);
});

it('skips dayOffset days and continues into the previous year', () => {
  const ranges = listDayRanges(Date.parse('2027-01-03T10:00-03:00'), 3, 2);

  expect(ranges.map(({ startAt }) => new Date(startAt).getDate())).toEqual([1, 31, 30]);
});

it.each([
  ['2027-04-04T00:30-04:00', [24, 25, 24]],
  ['2027-04-03T23:30-04:00', [25, 24, 24]],
  ['2027-09-06T00:30-03:00', [24, 23, 24]],
  ['2027-09-05T01:00-03:00', [23, 24, 24]],
])('at %s gives days of %j hours', (now, expectedHours) => {
  const ranges = listDayRanges(Date.parse(now), 3);

  expect(ranges.map(({ startAt, endAt }) => millisecondsToHours(endAt - startAt))).toEqual(
    expectedHours,
  );
});
