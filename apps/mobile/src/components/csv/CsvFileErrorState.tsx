import { useTranslation } from 'react-i18next';

import type { CsvFileError } from '../../models/csv/csv-file';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { CSV_LIMITS } from './csv-limits';

export function CsvFileErrorState({ fileError }: { fileError: CsvFileError }) {
  const { t } = useTranslation();
  const isWorkbook = fileError === 'workbook';
  return (
    <Card role="alert">
      <EmptyState
        icon={isWorkbook ? 'grid' : 'alert-circle'}
        accent={isWorkbook ? 'amber' : 'rose'}
        title={t(`csv.fileErrors.${fileError}.title`, CSV_LIMITS)}
        message={t(`csv.fileErrors.${fileError}.message`)}
      />
    </Card>
  );
}
