import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PracticeMode } from '../../models/practice/practice-session';
import { formatAnswerText } from '../../models/statistics/answer-text';
import type { AnswerRecord } from '../../models/statistics/practice-history';
import { getWrittenForm } from '../../models/word/word';
import { Icon } from '../ui/Icon';
import { JapaneseText } from '../ui/JapaneseText';
import { Text } from '../ui/Text';
import { WordSpelling } from '../word/WordSummary';

export function AnswerRow({ answer, mode }: { answer: AnswerRecord; mode: PracticeMode }) {
  const { word, isCorrect, answerText } = answer;
  const { t } = useTranslation();
  const navigation = useNavigation();

  const responsePrefix = `${t('practice.session.yourAnswer')}：`;
  const response =
    answerText === null
      ? t(mode === 'A' ? 'practice.recall.forgot' : 'practice.session.giveUp')
      : formatAnswerText(word, answerText, mode);
  const ResponseText = answerText === null || mode === 'B_kanaToZh' ? Text : JapaneseText;
  const labelParts = [
    t(isCorrect ? 'practice.results.correct' : 'practice.results.wrong'),
    word ? `${getWrittenForm(word)}，${word.meaning}` : t('statistics.answers.deletedWord'),
    !isCorrect && responsePrefix + response,
  ];

  return (
    <Pressable
      role="button"
      testID="answer-row"
      aria-label={labelParts.filter(Boolean).join('，')}
      disabled={!word}
      onPress={() => word && navigation.navigate('WordDetail', { wordId: word.id })}
      className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Icon
        name={isCorrect ? 'checkmark-circle' : 'close-circle'}
        color={isCorrect ? 'success' : 'danger'}
        size={24}
      />
      <View className="flex-1">
        {word ? (
          <>
            <WordSpelling word={word} />
            <Text numberOfLines={1}>{word.meaning}</Text>
          </>
        ) : (
          <Text color="muted">{t('statistics.answers.deletedWord')}</Text>
        )}
        {!isCorrect && (
          <Text size="caption" color="danger" numberOfLines={3} className="mt-0.5">
            {responsePrefix}
            <ResponseText size="caption" color="danger">
              {response}
            </ResponseText>
          </Text>
        )}
      </View>
      {word && <Icon name="chevron-forward" size={16} />}
    </Pressable>
  );
}
