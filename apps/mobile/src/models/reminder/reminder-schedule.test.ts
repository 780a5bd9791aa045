/**
 * Santiago changes its clocks at midnight, so a date change and an offset change coincide.
 *
 * @jest-environment ./testing/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
import { format } from 'date-fns';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import { i18n } from '../../i18n';
import { buildIntervalReminders, listWordSlots } from './reminder-schedule';
import { formatTimeOfDay, getMinuteOfDay } from './time-of-day';
import { getNextDailyTrigger } from './trigger-times';

const CLOCK_CHANGES = ['2024-04-07T03:00Z', '2024-09-08T04:00Z'].map(Date.parse);
const NEW_YEAR = Date.parse('2027-01-01T00:00');

const timeOfDayArbitrary = fc
  .tuple(fc.nat(23), fc.oneof(fc.constantFrom(0, 30), fc.nat(59)))
  .map(([hour, minute]) => formatTimeOfDay(hour, minute));
const settingsArbitrary = fc.record({
  dailyReminderOn: fc.boolean(),
  intervalMinutes: fc.constantFrom(30, 60, 120, 240),
  activeFrom: timeOfDayArbitrary,
  activeTo: timeOfDayArbitrary,
});
const nowArbitrary = fc
  .constantFrom(...CLOCK_CHANGES, NEW_YEAR)
  .chain((time) => fc.integer({ min: time - millisecondsInDay, max: time + millisecondsInDay }));
const scheduleArbitrary = fc.record({
  settings: settingsArbitrary,
  wordCount: fc.integer({ min: 1, max: 200 }),
  now: nowArbitrary,
});

function assertScheduleProperty(checkSlots) {
  const property = fc.property(scheduleArbitrary, (input) => {
    checkSlots(listWordSlots(input.settings, input.wordCount, input.now), input);
  });
  fc.assert(property, { numRuns: 300 });
}

function isInActiveHours(time, { activeFrom, activeTo }) {
  const localTime = format(time, 'HH:mm');
  return activeFrom <= activeTo
    ? localTime >= activeFrom && localTime <= activeTo
    : localTime >= activeFrom || localTime <= activeTo;
}

it.each(CLOCK_CHANGES)('runs in a time zone whose offset changes at %i', (time) => {
  expect(new Date(time).getTimezoneOffset()).not.toBe(new Date(time - 1).getTimezoneOffset());
});

describe('listWordSlots', () => {
  it('stays inside the active hours', () => {
    assertScheduleProperty((slots, { settings }) => {
      expect(slots.filter((slot) => !isInActiveHours(slot.triggerAt, settings))).toEqual([]);
    });
  });

  it('gives future times in strictly increasing order', () => {
    assertScheduleProperty((slots, { now }) => {
      const precedingTimes = [now, ...slots.map((slot) => slot.triggerAt)];
      expect(slots.filter((slot, index) => slot.triggerAt <= precedingTimes[index])).toEqual([]);
    });
  });

  it('fills 64 notifications together with the daily reminder', () => {
    assertScheduleProperty((slots, { settings }) => {
      expect(slots.length + Number(settings.dailyReminderOn)).toBe(64);
    });
  });

  it('keeps a whole number of intervals from activeFrom on the local clock', () => {
    assertScheduleProperty((slots, { settings: { activeFrom, intervalMinutes } }) => {
      const remainders = slots.map(
        (slot) => getMinuteOfDay(format(slot.triggerAt, 'HH:mm')) % intervalMinutes,
      );
      expect(new Set(remainders)).toEqual(new Set([getMinuteOfDay(activeFrom) % intervalMinutes]));
    });
  });

  it('leaves no interval of the active hours without a slot', () => {
    assertScheduleProperty((slots, { settings }) => {
      const formatLocalTime = (time) => format(time, 'MM-dd HH:mm');
      const slotTimes = new Set(slots.map((slot) => formatLocalTime(slot.triggerAt)));
      const missingTimes = slots.slice(0, -1).flatMap(({ triggerAt }) => {
        const nextDate = new Date(triggerAt + settings.intervalMinutes * millisecondsInMinute);
        const isSameOffset =
          nextDate.getTimezoneOffset() === new Date(triggerAt).getTimezoneOffset();
        const isExpected = isSameOffset && isInActiveHours(nextDate, settings);
        return isExpected && !slotTimes.has(formatLocalTime(nextDate)) ? [nextDate] : [];
      });
      expect(missingTimes).toEqual([]);
    });
  });

  it('gives the remaining times the same words after a rebuild', () => {
    assertScheduleProperty((slots, { settings, wordCount }) => {
      const remainingSlots = slots.slice(30);
      const rebuiltSlots = listWordSlots(settings, wordCount, slots[29].triggerAt);
      expect(rebuiltSlots.slice(0, remainingSlots.length)).toEqual(remainingSlots);
    });
  });

  it('shows every word before it repeats one', () => {
    fc.assert(
      fc.property(settingsArbitrary, fc.integer({ min: 1, max: 63 }), (settings, wordCount) => {
        const slots = listWordSlots(settings, wordCount, NEW_YEAR).slice(0, wordCount);
        const wordIndexes = new Set(slots.map((slot) => slot.wordIndex));
        expect(wordIndexes).toEqual(new Set(Array(wordCount).keys()));
      }),
    );
  });
});

it('puts the next daily trigger in the following 25 hours', () => {
  fc.assert(
    fc.property(timeOfDayArbitrary, nowArbitrary, (dailyTime, now) => {
      const delayMinutes = (getNextDailyTrigger(dailyTime, now) - now) / millisecondsInMinute;
      expect(delayMinutes).toBeGreaterThan(0);
      expect(delayMinutes).toBeLessThanOrEqual(25 * 60);
    }),
  );
});

describe('buildIntervalReminders', () => {
  function listBodies(word, wordIndexes) {
    const slots = wordIndexes.map((wordIndex, triggerAt) => ({ triggerAt, wordIndex }));
    return buildIntervalReminders(slots, new Map([[0, word]]), i18n.t).map(({ body }) => body);
  }

  it.each([
    ['食べる', 'たべる', '吃', '食べる (たべる) — 吃'],
    [null, 'コンビニ', '便利店', 'コンビニ — 便利店'],
    ['テレビ', 'テレビ', '电视', 'テレビ — 电视'],
    [null, 'タグ', '<b>{{name}}</b> & $t(common.all)', 'タグ — <b>{{name}}</b> & $t(common.all)'],
  ])('writes %s, %s, %s as "%s"', (kanji, kana, meaning, expected) => {
    expect(listBodies({ kanji, kana, meaning }, [0, 0])[0]).toBe(expected);
  });

  it('asks the learner to open the app in the last notification that has a word', () => {
    const bodies = listBodies({ kanji: null, kana: 'パン', meaning: '面包' }, [0, 0, 1]);

    expect(bodies).toEqual(['パン — 面包', 'パン — 面包\n这是最后一条了，打开应用即可继续接收。']);
  });
});
