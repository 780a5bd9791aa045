import { sql } from 'kysely';

import { listDayRanges } from '../../models/statistics/day-range';
import type { DailyCounts } from '../../models/statistics/statistics';
import type { Library } from '../library';
import { countTodayAnswers } from '../practice/practice-answers';

const CHART_DAY_COUNT = 7;
const STREAK_DAYS_PER_QUERY = 100;

/** Matches the answers within `day`, a `DayRange` from `json_each`, by an index range scan. */
const ANSWERED_ON_DAY = sql`at >= day.value ->> 'startAt' and at < day.value ->> 'endAt'`;

/** Counts the answers of each of the last seven local dates, oldest first. */
export async function listDailyCounts({ database, clock }: Library): Promise<DailyCounts[]> {
  const days = listDayRanges(clock.getTime(), CHART_DAY_COUNT);
  const { rows } = await sql<DailyCounts>`
    select
      day.value ->> 'startAt' as startAt,
      count(at) as attemptCount,
      count(*) filter (where correct) as correctCount
    from json_each(${JSON.stringify(days)}) as day
    left join practiceAnswers on ${ANSWERED_ON_DAY}
    group by day.key
    order by day.key desc
  `.execute(database);
  return rows;
}

/** Counts the consecutive local dates that have an answer, back from yesterday. */
async function countPastStreakDays({ database, clock }: Library): Promise<number> {
  const now = clock.getTime();
  for (let dayCount = 0; ; dayCount += STREAK_DAYS_PER_QUERY) {
    const days = listDayRanges(now, STREAK_DAYS_PER_QUERY, dayCount + 1);
    const { rows: emptyDays } = await sql<{ dayIndex: number }>`
      select day.key as dayIndex
      from json_each(${JSON.stringify(days)}) as day
      where not exists (select 1 from practiceAnswers where ${ANSWERED_ON_DAY})
      order by day.key
      limit 1
    `.execute(database);
    if (emptyDays[0]) return dayCount + emptyDays[0].dayIndex;
  }
}

/** A streak that reached yesterday stands until today ends, and today's first answer extends it. */
export async function countStreakDays(library: Library): Promise<number> {
  const pastDayCount = await countPastStreakDays(library);
  return (await countTodayAnswers(library)) > 0 ? pastDayCount + 1 : pastDayCount;
}
