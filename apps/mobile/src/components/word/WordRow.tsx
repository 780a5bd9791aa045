import { cx } from 'class-variance-authority';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatPercentage } from '../../models/word/accuracy';
import type { WordListItem } from '../../models/word/word-query';
import { SHADOWS } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import { CheckMark } from '../ui/CheckMark';
import { Text } from '../ui/Text';
import { StarIndicator } from './StarIndicator';
import { WordSummary } from './WordSummary';

interface WordRowProps {
  word: WordListItem;
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined;
  isMeaningHidden: boolean;
  isAccuracyShown: boolean;
  onPress: (wordId: string) => void;
  onLongPress: (wordId: string) => void;
}

export const WordRow = memo(function WordRow({
  word,
  isSelected,
  isMeaningHidden,
  isAccuracyShown,
  onPress,
  onLongPress,
}: WordRowProps) {
  const { t } = useTranslation();
  const accuracyText =
    word.accuracy === null ? t('word.neverPracticed') : formatPercentage(word.accuracy);
  const labelParts = [
    word.kanji,
    word.kana,
    isMeaningHidden ? t('word.list.revealMeaning') : word.meaning,
    t('word.starCount', { count: word.stars }),
    isAccuracyShown && accuracyText,
    word.firstWordbookName,
  ];

  return (
    <Pressable
      testID="word-row"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join('，')}
      accessibilityActions={[{ name: 'longpress', label: t('word.selection.start') }]}
      onAccessibilityAction={() => onLongPress(word.id)}
      onPress={() => onPress(word.id)}
      onLongPress={() => onLongPress(word.id)}
      className={cx(
        'mx-4 mb-2.5 flex-row items-center gap-2.5 rounded-row border-2 px-3.5 py-2 active:opacity-70',
        isSelected ? 'border-primary bg-primary-subtle' : 'border-surface bg-surface',
      )}
      style={SHADOWS.card}
    >
      {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
      <WordSummary word={word}>
        {isMeaningHidden ? (
          <View className="self-start rounded-lg bg-background px-3 py-0.5">
            <Text size="caption" color="muted">
              {t('word.list.revealMeaning')}
            </Text>
          </View>
        ) : undefined}
      </WordSummary>
      <View className="max-w-[38%] items-end gap-1.5">
        <StarIndicator stars={word.stars} />
        <View className="max-w-full flex-row items-center gap-1.5">
          {isAccuracyShown && (
            <Text isBold size="caption" color="muted">
              {accuracyText}
            </Text>
          )}
          {word.firstWordbookName !== null && (
            <Badge
              label={word.firstWordbookName}
              suffix={word.wordbookCount > 1 ? `+${word.wordbookCount - 1}` : undefined}
            />
          )}
        </View>
      </View>
    </Pressable>
  );
});
