import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useHaptics } from '../../hooks/useHaptics';
import { STAR_LEVELS, type Stars } from '../../models/word/word';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const STAR_WIDTH = 36;
const DRAG_THRESHOLD = 6;

function clampStars(level: number): Stars {
  return STAR_LEVELS.find((stars) => stars >= level) ?? 5;
}

interface StarRatingProps {
  value: Stars;
  onChange: (stars: Stars) => void;
  /** Where the level's name is shown. */
  namePosition?: 'left' | 'right' | 'below';
}

const LAYOUTS = { left: 'flex-row-reverse gap-1', right: 'flex-row gap-0.5', below: '' };

/** The one control for a word's importance: tap, drag, or adjust with a screen reader. */
export function StarRating({ value, onChange, namePosition = 'right' }: StarRatingProps) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [draggedStars, setDraggedStars] = useState<Stars | null>(null);
  const shownStars = draggedStars ?? value;
  const levelName = t(`word.starLevels.${shownStars}`);

  function previewStars(stars: Stars) {
    if (stars !== shownStars) playHaptic('selection');
    setDraggedStars(stars);
  }

  function commitStars(stars: Stars) {
    if (stars !== shownStars) playHaptic('selection');
    setDraggedStars(null);
    if (stars !== value) onChange(stars);
  }

  const dragGesture = Gesture.Pan()
    .withTestId('star-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => previewStars(clampStars(x / STAR_WIDTH)))
    .onEnd(({ x }) => commitStars(clampStars(x / STAR_WIDTH)));

  return (
    <View
      accessible
      // On iOS, `role="slider"` does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={t('word.fields.stars')}
      aria-valuetext={`${t('word.starCount', { count: shownStars })} ${levelName}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        commitStars(clampStars(value + (nativeEvent.actionName === 'increment' ? 1 : -1)))
      }
      className={`items-center ${LAYOUTS[namePosition]}`}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} className="flex-row">
          {STAR_LEVELS.map((stars) => (
            <Pressable
              key={stars}
              testID={`star-${stars}`}
              accessible={false}
              onPress={() => commitStars(stars)}
              className="h-11 items-center justify-center active:opacity-60"
              style={{ width: STAR_WIDTH }}
            >
              <Icon name="star" size={29} color={stars <= shownStars ? 'star' : 'inactive'} />
            </Pressable>
          ))}
        </View>
      </GestureDetector>
      <Text size="small" color="muted" numberOfLines={1} className="shrink">
        {levelName}
      </Text>
    </View>
  );
}
