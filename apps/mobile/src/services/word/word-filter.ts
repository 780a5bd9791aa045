import { buildSearchPatterns } from '@wakaba/japanese';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import type { Database, Tables } from '../../database/tables';
import type { WordFilter, WordScope } from '../../models/word/word-query';

const builder = expressionBuilder<Tables, 'words'>();

/** `instr` has no wildcards, so % and _ in a pattern match only themselves. */
export function buildSearchCondition(patterns: string[]): Expression<SqlBool> {
  return builder.or(patterns.map((pattern) => sql<SqlBool>`instr(searchText, ${pattern}) > 0`));
}

function buildScopeCondition(scope: WordScope): Expression<SqlBool> {
  const linkedWordIds = builder.selectFrom('wordbookWords').select('wordId');
  switch (scope.kind) {
    case 'all':
      return builder.lit(true);
    case 'unfiled':
      return builder('words.id', 'not in', linkedWordIds);
    case 'inWordbook':
      return builder('words.id', 'in', linkedWordIds.where('wordbookId', '=', scope.wordbookId));
    case 'notInWordbook':
      return builder(
        'words.id',
        'not in',
        linkedWordIds.where('wordbookId', '=', scope.wordbookId),
      );
  }
}

/** Starts a query on the words that match `filter`. */
export function selectMatchingWords(database: Database, filter: WordFilter) {
  const { scope, searchQuery = '', stars = [], partsOfSpeech = [] } = filter;
  const searchPatterns = buildSearchPatterns(searchQuery).partial;

  let query = database.selectFrom('words');
  if (scope) query = query.where(buildScopeCondition(scope));
  if (searchPatterns.length > 0) query = query.where(buildSearchCondition(searchPatterns));
  if (stars.length > 0) query = query.where('stars', 'in', stars);
  if (partsOfSpeech.length > 0) query = query.where('pos', 'in', partsOfSpeech);
  return query;
}
