import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecentSearches } from '../../hooks/dictionary/useRecentSearches';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../ui/Banner';
import { Card, CardTitle } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ControlRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { TextButton } from '../ui/TextButton';

const QUERY_KINDS = [
  { kind: 'kana', isJapanese: true },
  { kind: 'kanji', isJapanese: true },
  { kind: 'romaji', isJapanese: false },
  { kind: 'meaning', isJapanese: false },
  { kind: 'inflection', isJapanese: true },
] as const;

interface SearchSuggestionsProps {
  onSelectQuery: (query: string) => void;
  onAddManually: () => void;
}

/** Shown while the search field is empty: recent searches and a sample of each kind of query. */
export function SearchSuggestions({ onSelectQuery, onAddManually }: SearchSuggestionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { recentSearches, clearSearches } = useRecentSearches();

  return (
    <View className="gap-3">
      {!isOnline && (
        <Banner
          tone="warning"
          message={t('dictionary.failures.offline.title')}
          action={{ label: t('dictionary.addManually'), onPress: onAddManually }}
        />
      )}
      {recentSearches.length > 0 && (
        <Card>
          <CardTitle title={t('dictionary.recentSearches')}>
            <TextButton label={t('dictionary.clearRecentSearches')} onPress={clearSearches} />
          </CardTitle>
          <View className="flex-row flex-wrap gap-x-2">
            {recentSearches.map((query) => (
              <Chip
                key={query}
                icon="time-outline"
                label={query}
                onPress={() => onSelectQuery(query)}
              />
            ))}
          </View>
        </Card>
      )}
      <Card padding="none" className="px-4 pb-1 pt-4">
        <CardTitle title={t('dictionary.queryKindsTitle')} />
        <RowGroup>
          {QUERY_KINDS.map(({ kind, isJapanese }) => {
            const sample = t(`dictionary.queryKinds.${kind}.sample`);
            return (
              <ControlRow
                key={kind}
                label={t(`dictionary.queryKinds.${kind}.name`)}
                labelColor="muted"
              >
                <Chip
                  label={sample}
                  isJapanese={isJapanese}
                  onPress={() => onSelectQuery(sample)}
                />
              </ControlRow>
            );
          })}
        </RowGroup>
      </Card>
    </View>
  );
}
