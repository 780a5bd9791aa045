import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure, type DisclosureProps } from '../../hooks/useDisclosure';
import {
  assignColumn,
  CSV_FIELDS,
  type ColumnMapping,
  type CsvField,
} from '../../models/csv/csv-columns';
import type { CsvColumn } from '../../models/csv/word-csv-parser';
import { ListRow } from '../ui/ListRow';
import { OptionSheet, type Option } from '../ui/OptionSheet';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type FieldChoice = CsvField | 'ignored';

interface ColumnMappingSheetProps extends DisclosureProps {
  columns: readonly CsvColumn[];
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnMappingSheet({ columns, onChange, ...sheetProps }: ColumnMappingSheetProps) {
  const { t } = useTranslation();
  const fieldSheet = useDisclosure();
  const [columnIndex, setColumnIndex] = useState(0);
  const mapping = columns.map((column) => column.field);

  const options: Option<FieldChoice>[] = [...CSV_FIELDS, 'ignored' as const].map((value) => ({
    value,
    label: t(`csv.fields.${value}`),
    description: value === 'word' ? t('csv.columns.wordHint') : undefined,
  }));

  function getColumnName(index: number): string {
    const name = t('csv.columns.name', { columnNumber: index + 1 });
    return [name, columns[index]?.header].filter(Boolean).join(' · ');
  }

  function openFieldSheet(index: number) {
    setColumnIndex(index);
    fieldSheet.open();
  }

  function selectField(choice: FieldChoice) {
    onChange(assignColumn(mapping, columnIndex, choice === 'ignored' ? null : choice));
  }

  return (
    <>
      <Sheet {...sheetProps} title={t('csv.columns.title')} hasDoneButton>
        <Text size="caption" color="muted" className="mb-1">
          {t('csv.columns.hint')}
        </Text>
        <RowGroup>
          {columns.map(({ field, sampleText }, index) => (
            <ListRow
              key={index}
              label={getColumnName(index)}
              description={sampleText || undefined}
              value={t(`csv.fields.${field ?? 'ignored'}`)}
              onPress={() => openFieldSheet(index)}
            />
          ))}
        </RowGroup>
      </Sheet>
      <OptionSheet
        {...fieldSheet.props}
        title={getColumnName(columnIndex)}
        options={options}
        value={mapping[columnIndex] ?? 'ignored'}
        onChange={selectField}
      />
    </>
  );
}
