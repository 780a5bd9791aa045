import { buildEntryKey, MAX_SEARCH_HIT_COUNT, type DictionaryHit } from '@wakaba/contracts';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useExistingWordIds } from '../../hooks/dictionary/useDictionaryQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { HitRow } from './HitRow';

export interface SearchActions {
  onSelectHit: (hit: DictionaryHit) => void;
  onOpenWord: (wordId: string) => void;
  onAddManually: () => void;
}

interface HitListProps extends SearchActions {
  hits: DictionaryHit[];
  /** True while `hits` belong to an earlier query. */
  isOutdated: boolean;
}

export function HitList({ hits, isOutdated, onAddManually, ...rowActions }: HitListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getExistingWordId = useExistingWordIds(hits);
  const count = hits.length;

  return (
    <View className="gap-2.5">
      <View className="min-h-5 flex-row items-center justify-between px-1">
        <Text aria-live="polite" size="caption" color="muted" className="shrink">
          {count < MAX_SEARCH_HIT_COUNT
            ? t('dictionary.hitCount', { count })
            : t('dictionary.hitLimitReached', { count })}
        </Text>
        {isOutdated && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        )}
      </View>
      {hits.map((hit) => (
        <HitRow
          key={buildEntryKey(hit)}
          hit={hit}
          existingWordId={getExistingWordId(hit)}
          {...rowActions}
        />
      ))}
      <TextButton label={t('dictionary.missingHit')} onPress={onAddManually} />
    </View>
  );
}
