import { MAX_SEARCH_HIT_COUNT, type DictionaryHit } from '@wakaba/contracts';
import { convertRomajiToHiragana, isRomaji } from '@wakaba/japanese';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { isShortText, MATCH_CLASS } from './fragments';
import { extractWord, isVariantOfEntry, listCandidateQueries } from './query-variants';
import { listIndirectLemmas, listLemmas, listQueryTexts } from './terms';

const LAST_CODE_POINT = '\u{10ffff}';
/** Bounds the comparison of spellings for a kanji as frequent as 日. */
const MAX_CANDIDATE_COUNT = 200;

/** `bestClass` is the match class of a term that equals `text`. */
function selectTextMatches(text: string, bestClass: number, limit: number) {
  if (isShortText(text)) {
    return sql`(
      select entry_id, rank, greatest(match_class, ${bestClass})
      from dictionary_fragments
      where fragment = ${text}
      order by match_class, rank, entry_id
      limit ${limit}
    )`;
  }
  return sql`(
    select entry_id, rank, greatest(
      match_class,
      case
        when fragment = ${text} then ${bestClass}::smallint
        when match_class = ${MATCH_CLASS.alternative} then ${MATCH_CLASS.alternativePart}
        else ${MATCH_CLASS.prefix}
      end
    )
    from dictionary_fragments
    where fragment between ${text} and ${text + LAST_CODE_POINT}
  )`;
}

function selectLemmaMatches(lemmas: string[], indirectLemmas: string[]) {
  return sql`(
    select entry_id, rank, case
      when match_class = ${MATCH_CLASS.alternativePart} then match_class
      when fragment = any(${indirectLemmas}) then ${MATCH_CLASS.prefix}::smallint
      when match_class = ${MATCH_CLASS.alternative} then ${MATCH_CLASS.prefix}
      else ${MATCH_CLASS.equivalent}
    end
    from dictionary_fragments
    where fragment = any(${lemmas})
  )`;
}

function listSubqueries(query: string, limit: number) {
  const texts = listQueryTexts(query);
  // Romaji keys ignore vowel length, so the kana as typed rank first: "koukou" is 高校 before ここ.
  const subqueries = isRomaji(query)
    ? [
        selectTextMatches(convertRomajiToHiragana(query), MATCH_CLASS.exact, limit),
        ...texts.map((text) => selectTextMatches(text, MATCH_CLASS.equivalent, limit)),
      ]
    : texts.map((text) => selectTextMatches(text, MATCH_CLASS.exact, limit));
  const lemmas = listLemmas(query);
  if (lemmas.length > 0) subqueries.push(selectLemmaMatches(lemmas, listIndirectLemmas(query)));
  return subqueries;
}

/** Orders hits by `MATCH_CLASS`, and within a class puts common words first. */
async function searchIndex(database: Database, queries: string[], limit = MAX_SEARCH_HIT_COUNT) {
  const subqueries = queries.flatMap((query) => listSubqueries(query, limit));
  if (subqueries.length === 0) return [];

  const { rows } = await sql<DictionaryHit>`
    select kana, kanji, meaning, pos
    from (
      select entry_id, rank, min(match_class) as best_class
      from (${sql.join(subqueries, sql` union all `)}) as matches (entry_id, rank, match_class)
      group by entry_id, rank
      order by best_class, rank, entry_id
      limit ${limit}
    ) as hits
    join dictionary_entries on id = entry_id
    order by best_class, hits.rank, entry_id
  `.execute(database);
  return rows;
}

/** Without a hit for `query`, tries the word that it contains, then that word's other spellings. */
export async function searchEntries(database: Database, query: string): Promise<DictionaryHit[]> {
  const queryHits = await searchIndex(database, [query]);
  if (queryHits.length > 0) return queryHits;

  const word = extractWord(query);
  const wordHits = await searchIndex(database, [word]);
  if (wordHits.length > 0) return wordHits;

  const candidates = await searchIndex(database, listCandidateQueries(word), MAX_CANDIDATE_COUNT);
  return candidates.filter((hit) => isVariantOfEntry(word, hit)).slice(0, MAX_SEARCH_HIT_COUNT);
}
