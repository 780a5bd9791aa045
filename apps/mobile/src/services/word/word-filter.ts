import { buildSearchPatterns } from '@wakaba/japanese';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import type { Database, Tables } from '../../database/tables';
import type { WordFilter, WordScope } from '../../models/word/word-query';

const builder = expressionBuilder<Tables, 'words'>();

/** `instr` has no wildcards, so % and _ in a pattern match only themselves. */
export function buildSearchCondition(patterns: string[]): Expression<SqlBool> {
  return builder.or(patterns.map((pattern) => sql<SqlBool>`instr(searchText, ${pattern}) > 0`));
}

function buildScopeCondition(scope: WordScope, isSearch: boolean): Expression<SqlBool> {
  if (scope.kind === 'all') return builder.lit(true);

  let links = builder.selectFrom('wordbookWords').select('wordId');
  if (scope.kind !== 'unfiled') links = links.where('wordbookId', '=', scope.wordbookId);
  const isLinked = builder.exists(links.whereRef('wordId', '=', 'words.id'));
  if (scope.kind !== 'inWordbook') return builder.not(isLinked);

  // A search scans the words in storage order and looks up links for its matches only.
  return isSearch ? isLinked : builder('words.id', 'in', links);
}

/** Starts a query on the words that match `filter`. */
export function selectMatchingWords(database: Database, filter: WordFilter) {
  const { scope, searchQuery = '', stars = [], partsOfSpeech = [] } = filter;
  const searchPatterns = buildSearchPatterns(searchQuery).partial;
  const isSearch = searchPatterns.length > 0;

  let query = database.selectFrom('words');
  if (scope) query = query.where(buildScopeCondition(scope, isSearch));
  if (isSearch) query = query.where(buildSearchCondition(searchPatterns));
  if (stars.length > 0) query = query.where('stars', 'in', stars);
  if (partsOfSpeech.length > 0) query = query.where('pos', 'in', partsOfSpeech);
  return query;
}
