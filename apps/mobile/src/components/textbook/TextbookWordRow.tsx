import { cx } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { TextbookWord } from '../../models/textbook/textbook';
import {
  toggleTextbookWords,
  useTextbookSelectionStore,
} from '../../stores/textbook-selection-store';
import { Badge } from '../ui/Badge';
import { CheckMark } from '../ui/CheckMark';
import { Text } from '../ui/Text';
import { WordSummary } from '../word/WordSummary';

export function TextbookWordRow({
  word,
  isInLibrary,
}: {
  word: TextbookWord;
  isInLibrary: boolean;
}) {
  const { t } = useTranslation();
  const isSelected = useTextbookSelectionStore(({ selectedIds }) => selectedIds.has(word.id));
  const posLabel = t(`word.pos.${word.pos}`);
  const labelParts = [
    word.kanji,
    word.kana,
    word.meaning,
    posLabel,
    isInLibrary && t('textbook.inLibrary'),
  ];

  return (
    <Pressable
      role="checkbox"
      aria-label={labelParts.filter(Boolean).join('，')}
      aria-checked={isSelected}
      onPress={() => toggleTextbookWords([word])}
      className={cx(
        'mx-4 mb-2 flex-row items-center gap-2.5 rounded-row border-2 px-3.5 py-1.5 active:opacity-70',
        isSelected ? 'border-primary bg-primary-subtle' : 'border-surface bg-surface',
      )}
    >
      <CheckMark isChecked={isSelected} />
      <WordSummary word={word}>
        <View className="flex-row items-center gap-2">
          <Text className="flex-1">{word.meaning}</Text>
          {isInLibrary ? (
            <Badge label={t('textbook.inLibrary')} variant={isSelected ? 'surface' : 'subtle'} />
          ) : (
            <Text size="small" color="muted">
              {posLabel}
            </Text>
          )}
        </View>
      </WordSummary>
    </Pressable>
  );
}
