import { cx } from 'class-variance-authority';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatExcerpt } from '../../models/csv/word-csv-parser';
import type { RowErrorCode, WordRow } from '../../models/csv/word-row-parser';
import { Icon } from '../ui/Icon';
import { JapaneseText } from '../ui/JapaneseText';
import { Text } from '../ui/Text';

/** Falls back to the word form's message where CSV has none of its own. */
function translateError(t: TFunction, code: RowErrorCode): string {
  const options = { returnObjects: true } as const;
  return { ...t('word.errors', options), ...t('csv.rowErrors', options) }[code];
}

export function CsvPreviewRow({ row, isDuplicate }: { row: WordRow; isDuplicate: boolean }) {
  const { t } = useTranslation();
  const { rowNumber, code, word } = row;
  const [headword, reading] = [word.kanji, word.kana].map(formatExcerpt).filter(Boolean);
  const meaning = formatExcerpt(word.meaning);
  const errorMessage = code && translateError(t, code);
  const status = isDuplicate ? t('csv.preview.duplicate') : errorMessage;
  const label = [t('csv.preview.rowNumber', { rowNumber }), headword, reading, meaning, status];

  return (
    <View
      accessible
      aria-label={label.filter(Boolean).join('，')}
      testID="csv-row"
      className={cx(
        'mx-4 min-h-[50px] flex-row items-center gap-2 px-4 py-2',
        code ? 'bg-danger-subtle' : 'bg-surface',
      )}
    >
      <Text size="caption" color={code ? 'danger' : 'muted'} className="min-w-4">
        {rowNumber}
      </Text>
      <View
        className={cx('flex-1 flex-row items-center justify-between gap-x-3', code && 'flex-wrap')}
      >
        <JapaneseText
          size="section"
          numberOfLines={1}
          className={code ? 'max-w-full' : 'max-w-[65%]'}
        >
          {headword ?? <Text>{meaning}</Text>}
          {reading !== undefined && (
            <JapaneseText
              size="caption"
              color={code ? 'foreground' : 'muted'}
            >{`  ${reading}`}</JapaneseText>
          )}
        </JapaneseText>
        {errorMessage ? (
          <View className="max-w-full flex-row items-center gap-1">
            <Icon name="alert-circle" size={16} color="danger" />
            <Text isBold size="caption" color="danger" className="shrink">
              {errorMessage}
            </Text>
          </View>
        ) : (
          <Text numberOfLines={1} className="flex-1 text-right">
            {meaning}
          </Text>
        )}
      </View>
      {isDuplicate && (
        <Text isBold size="caption" color="amber">
          {status}
        </Text>
      )}
    </View>
  );
}
