/** One local date. It is not 24 hours long when daylight saving time starts or ends on it. */
interface DayRange {
  startAt: number;
  /** Exclusive: the `startAt` of the next date. */
  endAt: number;
}

/** Lists `dayCount` local dates, newest first, starting `dayOffset` days before `now`. */
export function listDayRanges(now: number, dayCount: number, dayOffset = 0): DayRange[] {
  const today = new Date(now);
  const [year, month, date] = [today.getFullYear(), today.getMonth(), today.getDate() - dayOffset];
  // The `Date` constructor carries an out-of-range date into the month and year.
  return Array.from({ length: dayCount }, (_, index) => ({
    startAt: new Date(year, month, date - index).getTime(),
    endAt: new Date(year, month, date - index + 1).getTime(),
  }));
}
