import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useAutoPlay } from '../../hooks/practice/useAutoPlay';
import { useRoundActions } from '../../hooks/practice/useRoundActions';
import type { Round } from '../../models/practice/practice-run';
import { useSettingsStore } from '../../stores/settings-store';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Furigana } from '../word/Furigana';
import { SpeakButton } from '../word/SpeakButton';
import { DoubleTapGuard } from './DoubleTapGuard';
import { MeaningText } from './MeaningText';
import { PracticeBody } from './PracticeLayout';
import { PromptCard } from './PromptCard';

const FLIP_DURATION_MS = 260;

function GradeButtons({ onGrade }: { onGrade: (isCorrect: boolean) => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      <Button
        variant="dangerOutline"
        icon="close"
        label={t('practice.recall.forgot')}
        onPress={() => onGrade(false)}
        className="flex-1"
      />
      <Button
        icon="checkmark"
        label={t('practice.recall.remembered')}
        onPress={() => onGrade(true)}
        className="flex-1"
      />
    </View>
  );
}

/** Mode A: see the Japanese, flip the card, and grade oneself. */
export function RecallRound({ round }: { round: Round }) {
  const { word } = round;
  const { t } = useTranslation();
  const { submitAnswer } = useRoundActions(round);
  const recallKanaOn = useSettingsStore((settings) => settings.recallKanaOn);
  const [isFlipped, setIsFlipped] = useState(false);
  const isReadingShown = isFlipped || recallKanaOn || word.kanji === null;
  useAutoPlay(word.kana, isReadingShown);

  const rotation = useSharedValue(0);
  const flipStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${rotation.get()}deg` }],
  }));

  function flipCard() {
    setIsFlipped(true);
    rotation.set(
      withSequence(withTiming(-89, { duration: 0 }), withTiming(0, { duration: FLIP_DURATION_MS })),
    );
  }

  const footer = isFlipped ? (
    <GradeButtons onGrade={(isCorrect) => submitAnswer({ isCorrect, answerText: null })} />
  ) : (
    <Button label={t('practice.recall.reveal')} onPress={flipCard} />
  );

  return (
    <>
      <PracticeBody footer={footer}>
        <Animated.View style={[{ flexGrow: 1 }, flipStyle]}>
          <PromptCard word={word}>
            <Pressable
              accessible={false}
              onPress={isFlipped ? undefined : flipCard}
              className="grow items-center justify-center gap-3 py-4"
            >
              <Furigana word={word} isReadingShown={isReadingShown} />
              <SpeakButton variant="subtle" text={word.kana} />
            </Pressable>
            {isFlipped ? (
              <View className="min-h-32 items-center justify-center gap-1.5 rounded-row bg-primary-subtle p-4">
                <Badge variant="surface" label={t(`word.pos.${word.pos}`)} />
                <MeaningText meaning={word.meaning} />
              </View>
            ) : (
              <Pressable
                role="button"
                aria-label={t('practice.recall.flip')}
                onPress={flipCard}
                className="min-h-32 items-center justify-center gap-1.5 rounded-row bg-background p-4 active:opacity-60"
              >
                <Icon name="sync" size={24} />
                <Text color="muted">{t('practice.recall.flip')}</Text>
              </Pressable>
            )}
          </PromptCard>
          <View className="mx-6 h-2.5 rounded-b-row bg-surface opacity-60" />
          <View className="mx-10 h-2.5 rounded-b-row bg-surface opacity-30" />
        </Animated.View>
      </PracticeBody>
      {isFlipped && <DoubleTapGuard />}
    </>
  );
}
