import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PracticeWord } from '../../models/practice/practice-session';
import { usePracticeStore } from '../../stores/practice-store';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { SpeakButton } from '../word/SpeakButton';
import { WordSummary } from '../word/WordSummary';

interface AnswerFeedbackProps {
  word: PracticeWord;
  isCorrect: boolean;
  onNext: () => void;
}

/** The footer of an answered round: the verdict, the word, and the button that goes on. */
export function AnswerFeedback({ word, isCorrect, onNext }: AnswerFeedbackProps) {
  const { t } = useTranslation();
  const isLastRound = usePracticeStore(({ run }) => run?.round.number === run?.roundCount);
  const verdict = t(isCorrect ? 'practice.session.correct' : 'practice.session.wrong');
  const color = isCorrect ? 'success' : 'danger';
  useAnnouncement(verdict);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="items-center">
          <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={28} color={color} />
          <Text isBold size="caption" color={color}>
            {verdict}
          </Text>
        </View>
        <View className="h-10 w-px bg-border" />
        <WordSummary word={word} />
        <SpeakButton variant="subtle" text={word.kana} />
      </View>
      <Button
        label={t(isLastRound ? 'practice.session.showResults' : 'practice.session.next')}
        onPress={onNext}
      />
    </>
  );
}
