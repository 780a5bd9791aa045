import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WordInput } from '../../models/word/word';
import { JapaneseText } from '../ui/JapaneseText';
import { Text } from '../ui/Text';

const COLUMNS = [
  { field: 'kana', CellText: JapaneseText },
  { field: 'kanji', CellText: JapaneseText },
  { field: 'meaning', CellText: Text },
] as const;

export function CsvExampleTable({ words }: { words: readonly WordInput[] }) {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-control border border-border">
      <View accessible className="flex-row gap-2 bg-primary-subtle px-3 py-2">
        {COLUMNS.map(({ field }) => (
          <Text
            key={field}
            isBold
            size="caption"
            color="primary-subtle-foreground"
            className="flex-1"
          >
            {t(`csv.fields.${field}`)}
          </Text>
        ))}
      </View>
      {words.map((word) => (
        <View
          key={word.kana}
          accessible
          className="flex-row gap-2 border-t border-border px-3 py-1.5"
        >
          {COLUMNS.map(({ field, CellText }) => (
            <CellText key={field} className="flex-1">
              {word[field]}
            </CellText>
          ))}
        </View>
      ))}
    </View>
  );
}
