import { MAX_SEARCH_HIT_COUNT, type DictionaryHit } from '@wakaba/contracts';
import { convertRomajiToHiragana, isRomaji } from '@wakaba/japanese';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { isShortText, MATCH_CLASS } from './fragments';
import { listQueryTerms } from './terms';

const LAST_CODE_POINT = '\u{10ffff}';

/** `bestClass` is the match class of a term that equals `text`. */
function selectTextMatches(text: string, bestClass: number) {
  if (isShortText(text)) {
    return sql`(
      select entry_id, rank, greatest(match_class, ${bestClass})
      from dictionary_fragments
      where fragment = ${text}
      order by match_class, rank, entry_id
      limit ${MAX_SEARCH_HIT_COUNT}
    )`;
  }
  return sql`(
    select entry_id, rank, greatest(
      match_class,
      case when fragment = ${text} then ${bestClass}::smallint else ${MATCH_CLASS.prefix} end
    )
    from dictionary_fragments
    where fragment between ${text} and ${text + LAST_CODE_POINT}
  )`;
}

function selectLemmaMatches(lemmas: string[]) {
  return sql`(
    select entry_id, rank, ${MATCH_CLASS.equivalent}::smallint
    from dictionary_fragments
    where fragment = any(${lemmas})
  )`;
}

function listSubqueries(query: string) {
  const { texts, lemmas } = listQueryTerms(query);
  // Romaji keys ignore vowel length, so the kana as typed rank first: "koukou" is 高校 before ここ.
  const subqueries = isRomaji(query)
    ? [
        selectTextMatches(convertRomajiToHiragana(query), MATCH_CLASS.exact),
        ...texts.map((text) => selectTextMatches(text, MATCH_CLASS.equivalent)),
      ]
    : texts.map((text) => selectTextMatches(text, MATCH_CLASS.exact));
  return lemmas.length > 0 ? [...subqueries, selectLemmaMatches(lemmas)] : subqueries;
}

/** Orders hits by `MATCH_CLASS`, and within a class puts common words first. */
export async function searchEntries(database: Database, query: string): Promise<DictionaryHit[]> {
  const subqueries = listSubqueries(query);
  if (subqueries.length === 0) return [];

  const { rows } = await sql<DictionaryHit>`
    select kana, kanji, meaning, pos
    from (
      select entry_id, rank, min(match_class) as best_class
      from (${sql.join(subqueries, sql` union all `)}) as matches (entry_id, rank, match_class)
      group by entry_id, rank
      order by best_class, rank, entry_id
      limit ${MAX_SEARCH_HIT_COUNT}
    ) as hits
    join dictionary_entries on id = entry_id
    order by best_class, hits.rank, entry_id
  `.execute(database);
  return rows;
}
