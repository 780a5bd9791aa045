import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormat } from '../../hooks/useDateFormat';
import { useWordSourceLabel } from '../../hooks/word/useWordSourceLabel';
import type { Word } from '../../models/word/word';
import { Card } from '../ui/Card';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

function HistoryRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label} ${value}`} className="flex-row gap-4 py-3">
      <Text color="muted">{label}</Text>
      <Text className="flex-1 text-right">{value}</Text>
    </View>
  );
}

export function HistoryCard({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const sourceLabel = useWordSourceLabel(word);
  return (
    <Card padding="rows">
      <RowGroup>
        <HistoryRow label={t('wordDetail.history.source')} value={sourceLabel} />
        <HistoryRow
          label={t('wordDetail.history.createdAt')}
          value={formatDateTime(word.createdAt)}
        />
        <HistoryRow
          label={t('wordDetail.history.lastPracticedAt')}
          value={word.lastPracticedAt === null ? '—' : formatDateTime(word.lastPracticedAt)}
        />
      </RowGroup>
    </Card>
  );
}
