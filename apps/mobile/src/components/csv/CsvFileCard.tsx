import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalFile } from '../../platform/files';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface CsvFileCardProps {
  file: LocalFile;
  /** Undefined until the file is parsed. */
  rowCount?: number;
  onPickFile: () => void;
}

export function CsvFileCard({ file, rowCount, onPickFile }: CsvFileCardProps) {
  const { t } = useTranslation();
  const size = t('csv.preview.size', { count: Math.ceil(file.byteCount / 1024) });
  return (
    <Card className="flex-row items-center gap-2.5">
      <IconTile icon="document-text" accent="green" />
      <View className="flex-1">
        <Text isBold numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text size="caption" color="muted">
          {rowCount ? `${t('csv.preview.rowCount', { count: rowCount })} · ${size}` : size}
        </Text>
      </View>
      <Chip label={t('csv.pickAgain')} onPress={onPickFile} />
    </Card>
  );
}
