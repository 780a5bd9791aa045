import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View className="items-center py-12">
      <ActivityIndicator aria-label={t('common.loading')} color={useTheme().colors.primary} />
    </View>
  );
}

/** Stands in for the data of `query`: a spinner, or its failure with a retry. */
export function QueryFallback({ query }: { query: { isError: boolean; refetch: () => unknown } }) {
  const { t } = useTranslation();
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle"
      accent="rose"
      title={t('common.readFailedTitle')}
      message={t('common.readFailedMessage')}
    >
      <Button label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}
