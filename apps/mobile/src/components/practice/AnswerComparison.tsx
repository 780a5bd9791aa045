import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { convertTypedRomaji } from '../../models/practice/answer-grading';
import type { GradedAnswer, PracticeWord } from '../../models/practice/practice-session';
import { Icon } from '../ui/Icon';
import { JapaneseText } from '../ui/JapaneseText';
import { Text } from '../ui/Text';

interface AnswerPanelProps {
  isCorrect: boolean;
  text: string;
  secondaryText: string | null;
}

function AnswerPanel({ isCorrect, text, secondaryText }: AnswerPanelProps) {
  const { t } = useTranslation();
  const color = isCorrect ? 'success' : 'danger';
  return (
    <View
      className={`items-center rounded-row p-3 ${isCorrect ? 'bg-success-subtle' : 'bg-danger-subtle'}`}
    >
      <View className="flex-row items-center gap-1">
        <Icon name={isCorrect ? 'checkmark' : 'close'} size={16} color={color} />
        <Text isBold size="caption" color={color}>
          {t(isCorrect ? 'practice.session.correctAnswer' : 'practice.session.yourAnswer')}
        </Text>
      </View>
      <JapaneseText size="title" className="text-center">
        {text}
      </JapaneseText>
      {secondaryText !== null && (
        <JapaneseText size="section" className="text-center">
          {secondaryText}
        </JapaneseText>
      )}
    </View>
  );
}

/** The word's reading and kanji, under the typed answer when that was wrong. */
export function AnswerComparison({ word, answer }: { word: PracticeWord; answer: GradedAnswer }) {
  const { isCorrect, answerText } = answer;
  const typedKana = convertTypedRomaji(word, answerText ?? '');
  return (
    <View className="gap-2">
      {!isCorrect && answerText !== null && (
        <AnswerPanel
          isCorrect={false}
          text={typedKana ?? answerText}
          secondaryText={typedKana === null ? null : answerText}
        />
      )}
      <AnswerPanel isCorrect text={word.kana} secondaryText={word.kanji} />
    </View>
  );
}
