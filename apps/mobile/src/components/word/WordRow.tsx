import { cx } from 'class-variance-authority';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatPercentage } from '../../models/word/accuracy';
import type { Stars } from '../../models/word/word';
import type { WordListItem } from '../../models/word/word-query';
import { SHADOWS } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import { CheckMark } from '../ui/CheckMark';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { StarIndicator } from './StarIndicator';
import { WordSpelling } from './WordSummary';

const ROW_CLASS_NAME = 'mx-4 mb-2.5 rounded-row border-2 px-3.5 py-2';

/** On a narrow screen five stars would cut off the kana of 乗り換える. */
function RowStars({ stars }: { stars: Stars }) {
  const isNarrowScreen = useIsNarrowScreen();
  if (!isNarrowScreen) return <StarIndicator stars={stars} />;
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name="star" size={14} color="star" />
      <Text isBold size="caption" color="muted">
        {stars}
      </Text>
    </View>
  );
}

function MeaningMask() {
  const { t } = useTranslation();
  return (
    <View className="max-w-full self-start rounded-lg bg-background px-2 py-0.5">
      <Text size="caption" color="muted" numberOfLines={1}>
        {t('word.list.revealMeaning')}
      </Text>
    </View>
  );
}

/** Has the height of a `WordRow` at every text size. */
export function WordRowPlaceholder() {
  return (
    <View aria-hidden className={cx(ROW_CLASS_NAME, 'border-surface bg-surface')}>
      <Text size="headword"> </Text>
      <Text> </Text>
    </View>
  );
}

/** The word's fields are separate props, so that reading an unchanged word again renders nothing. */
interface WordRowProps extends WordListItem {
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined;
  isMeaningHidden: boolean;
  isAccuracyShown: boolean;
  onPress: (wordId: string) => void;
  onLongPress: (wordId: string) => void;
}

export const WordRow = memo(function WordRow({
  isSelected,
  isMeaningHidden,
  isAccuracyShown,
  onPress,
  onLongPress,
  ...word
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
        ROW_CLASS_NAME,
        'flex-row items-center gap-2.5 active:opacity-70',
        isSelected ? 'border-primary bg-primary-subtle' : 'border-surface bg-surface',
      )}
      style={SHADOWS.card}
    >
      {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <WordSpelling word={word} />
          </View>
          <RowStars stars={word.stars} />
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            {isMeaningHidden ? <MeaningMask /> : <Text numberOfLines={1}>{word.meaning}</Text>}
          </View>
          <View className="max-w-[45%] flex-row items-center gap-1.5">
            {isAccuracyShown && (
              <Text isBold size="caption" color="muted" className="shrink-0">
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
      </View>
    </Pressable>
  );
});
