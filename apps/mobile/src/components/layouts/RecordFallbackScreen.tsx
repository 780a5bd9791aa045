import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { StackScreen } from './StackScreen';

interface RecordFallbackScreenProps {
  query: UseQueryResult;
  /** Shown when the data of `query` is null. */
  deletedTitle: string;
}

/** Stands in for the screen of a word or wordbook that is loading, unreadable or deleted. */
export function RecordFallbackScreen({ query, deletedTitle }: RecordFallbackScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen>
      {query.data === null ? (
        <EmptyState icon="trash" title={deletedTitle}>
          <Button label={t('common.acknowledge')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </StackScreen>
  );
}
