import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCsvExport } from '../../hooks/csv/useCsvExport';
import { useIsFullVersion } from '../../hooks/purchase/useIsFullVersion';
import { useServices } from '../../hooks/useServices';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function DataSettingsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { watch } = useServices();
  const isFullVersion = useIsFullVersion();
  const exportCsv = useCsvExport();

  return (
    <Card padding="rows">
      <RowGroup>
        <ListRow
          icon="cloud-upload"
          accent="blue"
          label={t('settings.backup')}
          value={t(isFullVersion ? 'settings.fullVersionOwned' : 'settings.fullVersionRequired')}
          onPress={() => navigation.navigate('Backup')}
        />
        {watch && (
          <ListRow
            icon="watch"
            accent="rose"
            label={t('settings.watch')}
            onPress={() => navigation.navigate('Watch')}
          />
        )}
        <ListRow
          icon="library"
          accent="amber"
          label={t('word.list.importTextbook')}
          onPress={() => navigation.navigate('TextbookCatalog')}
        />
        <ListRow
          icon="download"
          accent="teal"
          label={t('word.list.importCsv')}
          onPress={() => navigation.navigate('CsvImport')}
        />
        <ListRow
          icon="document-text"
          accent="green"
          label={t('settings.exportWords')}
          value="CSV"
          onPress={exportCsv}
        />
      </RowGroup>
    </Card>
  );
}
