import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/layouts/StackScreen';
import { RecentVolumeCard } from '../../components/textbook/RecentVolumeCard';
import { SeriesCard } from '../../components/textbook/SeriesCard';
import { Text } from '../../components/ui/Text';
import { useTextbookSeries } from '../../hooks/textbook/useTextbookQueries';
import type { StackScreenProps } from '../../models/navigation';

export function TextbookCatalogScreen({ navigation }: StackScreenProps<'TextbookCatalog'>) {
  const { t } = useTranslation();
  const catalog = useTextbookSeries();
  const openVolume = (volumeId: string) => navigation.navigate('TextbookVolume', { volumeId });

  return (
    <StackScreen title={t('textbook.title')}>
      <RecentVolumeCard onPress={openVolume} />
      <Text size="caption" color="muted" className="px-1">
        {t('textbook.catalogHint')}
      </Text>
      {catalog.map((series) => (
        <SeriesCard key={series.id} series={series} onVolumePress={openVolume} />
      ))}
      <Text size="small" color="muted" className="px-1">
        {t('textbook.contentNotice')}
      </Text>
    </StackScreen>
  );
}
