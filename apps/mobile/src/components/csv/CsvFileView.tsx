import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCsvPreview } from '../../hooks/csv/useCsvPreview';
import type { CsvReadOptions } from '../../models/csv/csv-preview';
import type { LocalFile } from '../../platform/files';
import { StackScreen } from '../layouts/StackScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { QueryFallback } from '../ui/QueryFallback';
import { CsvFileCard } from './CsvFileCard';
import { CsvFileErrorState } from './CsvFileErrorState';
import { CsvPreviewView } from './CsvPreviewView';
import { EncodingChooser } from './EncodingChooser';

const INITIAL_OPTIONS: CsvReadOptions = { encoding: 'utf-8' };

interface CsvFileViewProps {
  selectionId: string;
  file: LocalFile;
  onPickFile: () => void;
}

/** A chosen file: its preview, the choice of its encoding, or the reason that it is rejected. */
export function CsvFileView({ selectionId, file, onPickFile }: CsvFileViewProps) {
  const { t } = useTranslation();
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const query = useCsvPreview(selectionId, file, options);
  const { data: result } = query;
  const { encoding } = options;

  if (result?.status === 'parsed') {
    return (
      <CsvPreviewView
        fileName={file.name}
        preview={result}
        onMappingChange={(columnMapping) => setOptions({ encoding, columnMapping })}
      >
        <CsvFileCard file={file} rowCount={result.rows.length} onPickFile={onPickFile} />
        {encoding !== 'utf-8' && (
          <Banner
            message={t('csv.encoding.current', { name: t(`csv.encoding.names.${encoding}`) })}
            action={{ label: t('csv.encoding.change'), onPress: () => setOptions(INITIAL_OPTIONS) }}
          />
        )}
      </CsvPreviewView>
    );
  }

  const isRejected = result?.status === 'rejected';
  return (
    <StackScreen
      title={t('csv.title')}
      footer={isRejected && <Button label={t('csv.pickOther')} onPress={onPickFile} />}
    >
      <CsvFileCard file={file} onPickFile={onPickFile} />
      {!result && <QueryFallback query={query} />}
      {isRejected && <CsvFileErrorState fileError={result.fileError} />}
      {result?.status === 'undecodable' && (
        <EncodingChooser
          failedEncoding={encoding}
          onSelect={(nextEncoding) => setOptions({ encoding: nextEncoding })}
        />
      )}
    </StackScreen>
  );
}
