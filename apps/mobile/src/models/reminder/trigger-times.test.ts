/**
 * @jest-environment ./testing/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/New_York"}
 */
import { format } from 'date-fns';

import { countTriggersPerDay, getNextDailyTrigger, listIntervalTriggers } from './trigger-times';

function listTriggerTimes([activeFrom, activeTo, intervalMinutes], localTime, count) {
  const timing = { activeFrom, activeTo, intervalMinutes };
  return listIntervalTriggers(timing, Date.parse(localTime), count).map(({ triggerAt }) =>
    format(triggerAt, 'MM-dd HH:mm'),
  );
}

it.each([
  ['09:00', '21:00', 30, 25],
  ['09:00', '21:00', 240, 4],
  ['09:00', '20:59', 60, 12],
  ['22:00', '02:00', 120, 3],
  ['09:00', '09:10', 240, 1],
  ['09:00', '08:59', 30, 48],
])(
  'counts %s to %s at %i minutes as %i triggers',
  (activeFrom, activeTo, intervalMinutes, expected) => {
    expect(countTriggersPerDay({ activeFrom, activeTo, intervalMinutes })).toBe(expected);
  },
);

describe('listIntervalTriggers', () => {
  it('includes the end of the active hours and resumes at their start', () => {
    const times = listTriggerTimes(['09:15', '21:15', 240], '2027-01-08T14:00', 3);

    expect(times).toEqual(['01-08 17:15', '01-08 21:15', '01-09 09:15']);
  });

  it('continues active hours that began before midnight', () => {
    const times = listTriggerTimes(['22:00', '02:00', 60], '2027-01-01T00:30', 3);

    expect(times).toEqual(['01-01 01:00', '01-01 02:00', '01-01 22:00']);
  });

  it('omits a trigger that could pass while it is being scheduled', () => {
    const times = listTriggerTimes(['09:00', '21:00', 60], '2027-01-08T09:59:59', 1);

    expect(times).toEqual(['01-08 11:00']);
  });

  it('omits the times that daylight saving skips', () => {
    const times = listTriggerTimes(['01:30', '02:30', 30], '2027-03-14T00:00', 2);

    expect(times).toEqual(['03-14 01:30', '03-15 01:30']);
  });

  it('triggers once at a time that daylight saving repeats', () => {
    const times = listTriggerTimes(['01:00', '02:00', 30], '2027-11-07T00:00', 3);

    expect(times).toEqual(['11-07 01:00', '11-07 01:30', '11-07 02:00']);
  });
});

it.each([
  ['20:30', '2027-01-08T10:00', '2027-01-08T20:30'],
  ['20:30', '2027-01-08T20:30', '2027-01-09T20:30'],
  ['00:00', '2027-12-31T23:59', '2028-01-01T00:00'],
  ['20:30', '2027-03-13T21:00', '2027-03-14T20:30'],
  ['02:30', '2027-03-14T12:00', '2027-03-15T02:30'],
])('gives the daily trigger at %s after %s as %s', (dailyTime, now, expected) => {
  expect(getNextDailyTrigger(dailyTime, Date.parse(now))).toBe(Date.parse(expected));
});
