import { MAX_QUERY_LENGTH } from '@wakaba/contracts';
import { useTranslation } from 'react-i18next';

import { useDictionarySearch } from '../../hooks/dictionary/useDictionaryQueries';
import { isValidSearchQuery } from '../../models/dictionary/dictionary';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/QueryFallback';
import { FAILURE_ICONS } from './failure-icons';
import { HitList, type SearchActions } from './HitList';

/** The hits of a non-empty `query`, or the reason that there are none. */
export function SearchResults({ query, ...actions }: SearchActions & { query: string }) {
  const { t } = useTranslation();
  const { hits, isOutdated, failure, refetch } = useDictionarySearch(query);
  const manualEntryButton = (
    <Button
      icon="create-outline"
      label={t('dictionary.addManually')}
      onPress={actions.onAddManually}
    />
  );

  if (!isValidSearchQuery(query)) {
    return (
      <EmptyState
        icon="text"
        accent="amber"
        title={t('dictionary.invalidQueryTitle')}
        message={t('dictionary.invalidQueryMessage', { count: MAX_QUERY_LENGTH })}
      />
    );
  }
  if (failure) {
    return (
      <EmptyState
        {...FAILURE_ICONS[failure]}
        title={t(`dictionary.failures.${failure}.title`)}
        message={t(`dictionary.failures.${failure}.message`)}
      >
        {manualEntryButton}
        {failure !== 'offline' && (
          <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={refetch} />
        )}
      </EmptyState>
    );
  }
  if (!hits) return <LoadingState />;
  if (hits.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('dictionary.noHitsTitle')}
        message={t('dictionary.noHitsMessage')}
      >
        {manualEntryButton}
      </EmptyState>
    );
  }
  return <HitList hits={hits} isOutdated={isOutdated} {...actions} />;
}
