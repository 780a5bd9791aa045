import { sql } from 'kysely';

import type { LearningProgress } from '../../models/settings/learning-progress';
import type { Library } from '../library';
import { countWords } from '../word/word-list';

/** Seeks from each day's first answer to the next day's, so it reads one index entry per day. */
async function countPracticeDays({ database }: Library): Promise<number> {
  const { rows } = await sql<{ dayCount: number }>`
    with recursive firstAnswers (at) as (
      select min(at) from practiceAnswers
      union all
      select (
        select min(at) from practiceAnswers
        where at >= max(
          firstAnswers.at + 1,
          unixepoch(firstAnswers.at / 1000, 'unixepoch', 'localtime', 'start of day', '+1 day', 'utc') * 1000
        )
      )
      from firstAnswers where at is not null
    )
    select count(distinct date(at / 1000, 'unixepoch', 'localtime')) as dayCount from firstAnswers
  `.execute(database);
  return rows[0]?.dayCount ?? 0;
}

export async function readLearningProgress(library: Library): Promise<LearningProgress> {
  return { wordCount: await countWords(library), dayCount: await countPracticeDays(library) };
}
