import { addDays, set } from 'date-fns';
import { millisecondsInDay, minutesInDay, minutesInHour } from 'date-fns/constants';

import type { ReminderSettings } from './reminder';
import { getMinuteOfDay, parseTimeOfDay } from './time-of-day';

/** iOS rejects a trigger time that has passed by the time the request reaches it. */
const MIN_LEAD_TIME_MS = 5000;

type ActiveHours = Pick<ReminderSettings, 'activeFrom' | 'activeTo'>;
type IntervalTiming = ActiveHours & Pick<ReminderSettings, 'intervalMinutes'>;

interface IntervalTrigger {
  triggerAt: number;
  /**
   * Counts the triggers since 1970, in active hours only. Counting every hour would give a
   * 24-word book the same words each day, and never those that fall in the night.
   */
  intervalNumber: number;
}

/** An equal start and end could mean no time or the whole day. */
export function isValidActiveHours({ activeFrom, activeTo }: ActiveHours): boolean {
  return activeFrom !== activeTo;
}

export function isOvernight({ activeFrom, activeTo }: ActiveHours): boolean {
  return activeTo < activeFrom;
}

/** Both ends count: 09:00 to 21:00 at 60 minutes gives 13. */
export function countTriggersPerDay(timing: IntervalTiming): number {
  const endMinute = getMinuteOfDay(timing.activeTo) + (isOvernight(timing) ? minutesInDay : 0);
  return Math.floor((endMinute - getMinuteOfDay(timing.activeFrom)) / timing.intervalMinutes) + 1;
}

/** Returns the number of calendar days from 1 January 1970 to the local date of `time`. */
function getEpochDay(time: number): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay;
}

/** `minute` may run into the next day. Returns null for a time that daylight saving skips. */
function resolveLocalTime(epochDay: number, minute: number): number | null {
  const date = new Date(1970, 0, 1 + epochDay, 0, minute);
  const actualMinute = date.getHours() * minutesInHour + date.getMinutes();
  return actualMinute === minute % minutesInDay ? date.getTime() : null;
}

/** Lists the next `count` triggers. They follow the local clock, from `activeFrom` on each day. */
export function listIntervalTriggers(
  timing: IntervalTiming,
  now: number,
  count: number,
): IntervalTrigger[] {
  const triggersPerDay = countTriggersPerDay(timing);
  const startMinute = getMinuteOfDay(timing.activeFrom);
  // Yesterday's active hours may still be running after midnight.
  const firstNumber = (getEpochDay(now) - 1) * triggersPerDay;

  const triggers: IntervalTrigger[] = [];
  for (let intervalNumber = firstNumber; triggers.length < count; intervalNumber += 1) {
    const triggerAt = resolveLocalTime(
      Math.floor(intervalNumber / triggersPerDay),
      startMinute + (intervalNumber % triggersPerDay) * timing.intervalMinutes,
    );
    if (triggerAt !== null && triggerAt >= now + MIN_LEAD_TIME_MS) {
      triggers.push({ triggerAt, intervalNumber });
    }
  }
  return triggers;
}

export function getNextDailyTrigger(dailyTime: string, now: number): number {
  const { hour, minute } = parseTimeOfDay(dailyTime);
  const timeFields = { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 };
  const todayTrigger = set(now, timeFields).getTime();
  return todayTrigger > now ? todayTrigger : set(addDays(now, 1), timeFields).getTime();
}
