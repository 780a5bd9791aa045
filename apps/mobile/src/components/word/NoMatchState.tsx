import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WordListState } from '../../hooks/word/useWordListState';
import { buildDraftFromQuery } from '../../models/word/query-draft';
import { hasAttributeFilter } from '../../models/word/word-query';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Offers to clear the filters that may hide a match, or else to add the query as a word. */
export function NoMatchState({
  list: { filter, updateFilter },
  wordbookId,
}: {
  list: WordListState;
  wordbookId?: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = filter.searchQuery.trim();
  const hasFilters = hasAttributeFilter(filter);
  if (!hasFilters && query === '') return null;

  return (
    <View className="px-6">
      <EmptyState icon="search" title={t('word.list.noMatch')}>
        {hasFilters ? (
          <Button
            label={t('word.list.clearFilters')}
            onPress={() => updateFilter({ stars: [], partsOfSpeech: [] })}
          />
        ) : (
          <>
            <Button
              icon="add"
              label={t('word.list.addQuery', { query })}
              onPress={() =>
                navigation.navigate('AddWord', { draft: buildDraftFromQuery(query), wordbookId })
              }
            />
            <Button
              variant="secondary"
              icon="globe-outline"
              label={t('word.list.searchOnline')}
              onPress={() => navigation.navigate('OnlineSearch', { query, wordbookId })}
            />
          </>
        )}
      </EmptyState>
    </View>
  );
}
