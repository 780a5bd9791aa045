import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useWordImport } from '../../hooks/word-import/useWordImport';
import type { ColumnMapping } from '../../models/csv/csv-columns';
import { deriveWordbookName } from '../../models/csv/csv-file';
import type { CsvPreview } from '../../models/csv/csv-preview';
import { StackScreen } from '../layouts/StackScreen';
import { Button } from '../ui/Button';
import { ImportBar } from '../word-import/ImportBar';
import { ImportReportDialog } from '../word-import/ImportReportDialog';
import { ColumnMappingSheet } from './ColumnMappingSheet';
import { CsvRowList } from './CsvRowList';
import { CsvTotals } from './CsvTotals';

interface CsvPreviewViewProps {
  fileName: string;
  preview: CsvPreview;
  onMappingChange: (mapping: ColumnMapping) => void;
  /** Shown above the totals. */
  children: ReactNode;
}

/** A parsed file: its totals and rows, and the import. */
export function CsvPreviewView({
  fileName,
  preview,
  onMappingChange,
  children,
}: CsvPreviewViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wordImport = useWordImport();
  const columnSheet = useDisclosure();
  const defaultTarget = {
    name: deriveWordbookName(fileName) ?? t('csv.unnamedFile'),
    isTextbook: false,
  };
  const [target, setTarget] = useState(defaultTarget);
  const { words, newWordCount, columns } = preview;

  const importLabel =
    newWordCount > 0 ? t('wordImport.start', { count: newWordCount }) : t('csv.linkDuplicates');
  const footer =
    words.length === 0 ? (
      <Button icon="swap-horizontal" label={t('csv.columns.title')} onPress={columnSheet.open} />
    ) : (
      <ImportBar
        wordImport={wordImport}
        words={words}
        label={importLabel}
        target={target}
        defaultTarget={defaultTarget}
        onTargetChange={setTarget}
      />
    );

  return (
    <StackScreen title={t('csv.title')} isScrollable={false} footer={footer} footerVariant="raised">
      <View className="flex-1" style={{ pointerEvents: wordImport.isPending ? 'none' : 'auto' }}>
        <CsvRowList preview={preview} onAdjustColumns={columnSheet.open}>
          {children}
          <CsvTotals preview={preview} />
        </CsvRowList>
      </View>
      <ColumnMappingSheet {...columnSheet.props} columns={columns} onChange={onMappingChange} />
      <ImportReportDialog report={wordImport.report} onClose={navigation.goBack} />
    </StackScreen>
  );
}
