import { useTranslation } from 'react-i18next';

import { LEGACY_ENCODINGS, type CsvEncoding, type LegacyEncoding } from '../../models/csv/csv-file';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const STANDARD_NAMES: Record<LegacyEncoding, string> = {
  gb18030: 'GB18030',
  big5: 'Big5',
  shift_jis: 'Shift_JIS',
  'utf-16le': 'UTF-16',
};

interface EncodingChooserProps {
  failedEncoding: CsvEncoding;
  onSelect: (encoding: LegacyEncoding) => void;
}

export function EncodingChooser({ failedEncoding, onSelect }: EncodingChooserProps) {
  const { t } = useTranslation();
  const getName = (encoding: LegacyEncoding) => t(`csv.encoding.names.${encoding}`);
  return (
    <Card padding="rows">
      <EmptyState
        icon="language"
        accent="amber"
        title={t('csv.encoding.title')}
        message={t('csv.encoding.message')}
      />
      {failedEncoding !== 'utf-8' && (
        <Banner
          tone="error"
          message={t('csv.encoding.mismatch', { name: getName(failedEncoding) })}
        />
      )}
      <RowGroup>
        {LEGACY_ENCODINGS.map((encoding) => (
          <ListRow
            key={encoding}
            label={getName(encoding)}
            value={STANDARD_NAMES[encoding]}
            onPress={() => onSelect(encoding)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
