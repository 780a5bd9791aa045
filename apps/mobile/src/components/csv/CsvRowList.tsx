import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countLaterErrors, PREVIEW_ROW_COUNT, type CsvPreview } from '../../models/csv/csv-preview';
import { Banner } from '../ui/Banner';
import { CardTitle } from '../ui/Card';
import { Divider } from '../ui/RowGroup';
import { TextButton } from '../ui/TextButton';
import { CsvPreviewRow } from './CsvPreviewRow';

interface CsvRowListProps {
  preview: CsvPreview;
  onAdjustColumns: () => void;
  /** Shown above the rows, and scrolls with them. */
  children: ReactNode;
}

function RowSeparator() {
  return (
    <View className="mx-4 bg-surface px-4">
      <Divider />
    </View>
  );
}

/** The first rows of the file, or on request every row with an error. */
export function CsvRowList({ preview, onAdjustColumns, children }: CsvRowListProps) {
  const { t } = useTranslation();
  const [areErrorsRequested, setAreErrorsRequested] = useState(false);
  const laterErrorCount = countLaterErrors(preview);
  const isErrorList = areErrorsRequested && laterErrorCount > 0;
  const rows = isErrorList ? preview.errors : preview.rows.slice(0, PREVIEW_ROW_COUNT);

  const header = (
    <View className="gap-3 px-4 pt-1">
      {children}
      {laterErrorCount > 0 && (
        <Banner
          tone="error"
          message={
            isErrorList
              ? t('csv.preview.errorsHint')
              : t('csv.preview.laterErrors', { count: laterErrorCount })
          }
          action={{
            label: t(isErrorList ? 'csv.preview.showPreview' : 'csv.preview.showErrors'),
            onPress: () => setAreErrorsRequested(!isErrorList),
          }}
        />
      )}
      <View className="rounded-t-card bg-surface px-4 pt-4">
        <CardTitle
          title={t(isErrorList ? 'csv.preview.errorsTitle' : 'csv.preview.title', {
            count: rows.length,
          })}
        >
          <TextButton
            label={t('csv.columns.title')}
            trailingIcon="chevron-forward"
            onPress={onAdjustColumns}
          />
        </CardTitle>
      </View>
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item: row }) => (
        <CsvPreviewRow row={row} isDuplicate={preview.duplicateRowNumbers.has(row.rowNumber)} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ItemSeparatorComponent={RowSeparator}
      ListFooterComponent={<View className="mx-4 mb-4 h-6 rounded-b-card bg-surface" />}
    />
  );
}
