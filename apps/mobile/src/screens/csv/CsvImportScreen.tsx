import { useTranslation } from 'react-i18next';

import { CsvFileErrorState } from '../../components/csv/CsvFileErrorState';
import { CsvFileView } from '../../components/csv/CsvFileView';
import { CsvGuide } from '../../components/csv/CsvGuide';
import { StackScreen } from '../../components/layouts/StackScreen';
import { Button } from '../../components/ui/Button';
import { useCsvSelection } from '../../hooks/csv/useCsvSelection';
import type { StackScreenProps } from '../../models/navigation';

export function CsvImportScreen({ route }: StackScreenProps<'CsvImport'>) {
  const { t } = useTranslation();
  const { selection, isOpening, pickFile } = useCsvSelection(route.params);

  if (selection?.file) {
    const { id, file } = selection;
    return <CsvFileView key={id} selectionId={id} file={file} onPickFile={pickFile} />;
  }

  return (
    <StackScreen
      title={t('csv.title')}
      footer={
        <Button
          icon="folder-open"
          label={t('csv.pickFile')}
          isLoading={isOpening}
          onPress={pickFile}
        />
      }
    >
      {selection ? <CsvFileErrorState fileError="unreadable" /> : <CsvGuide />}
    </StackScreen>
  );
}
