import { endOfDay } from 'date-fns';

import type { Library } from '../library';

/** Counts the words whose review is due on or before the current local date. */
export async function countDueWords({ database, clock }: Library): Promise<number> {
  const { dueCount } = await database
    .selectFrom('words')
    .select(database.fn.countAll<number>().as('dueCount'))
    .where('dueAt', '<=', endOfDay(clock.getTime()).getTime())
    .executeTakeFirstOrThrow();
  return dueCount;
}
