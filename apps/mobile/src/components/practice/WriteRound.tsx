import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAutoPlay } from '../../hooks/practice/useAutoPlay';
import { useSynonyms } from '../../hooks/practice/usePracticeQueries';
import { useRoundActions } from '../../hooks/practice/useRoundActions';
import {
  convertTypedRomaji,
  gradeTypedAnswer,
  MAX_ANSWER_LENGTH,
} from '../../models/practice/answer-grading';
import type { Round } from '../../models/practice/practice-run';
import type { PracticeWord } from '../../models/practice/practice-session';
import { Button } from '../ui/Button';
import { JapaneseText } from '../ui/JapaneseText';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { AnswerComparison } from './AnswerComparison';
import { AnswerFeedback } from './AnswerFeedback';
import { GiveUpButton } from './GiveUpButton';
import { PracticeBody } from './PracticeLayout';
import { PromptCard } from './PromptCard';
import { WritePrompt } from './WritePrompt';

function KanaPreview({ word, answerText }: { word: PracticeWord; answerText: string }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[30px] items-center justify-center">
      {answerText === '' ? (
        <Text size="caption" color="muted">
          {t('practice.write.instruction')}
        </Text>
      ) : (
        <JapaneseText size="headword" color="muted" className="text-center">
          {convertTypedRomaji(word, answerText)}
        </JapaneseText>
      )}
    </View>
  );
}

/** Mode C: see the meaning, and type the word in kana, kanji or romaji. */
export function WriteRound({ round }: { round: Round }) {
  const { word, answer } = round;
  const { t } = useTranslation();
  const { submitAnswer, showNextRound } = useRoundActions(round);
  const { data: synonyms = [] } = useSynonyms(word);
  const [answerText, setAnswerText] = useState('');
  const isTooLong = answerText.length > MAX_ANSWER_LENGTH;
  const canSubmit = answerText !== '' && !isTooLong;
  useAutoPlay(word.kana, answer !== null);

  function submitText() {
    if (canSubmit) submitAnswer(gradeTypedAnswer(word, synonyms, answerText));
  }

  const footer = answer ? (
    <AnswerFeedback word={word} isCorrect={answer.isCorrect} onNext={showNextRound} />
  ) : (
    <View className="flex-row gap-2.5">
      <GiveUpButton onAnswer={submitAnswer} className="flex-1" />
      <Button
        label={t('practice.write.submit')}
        isDisabled={!canSubmit}
        onPress={submitText}
        className="flex-[2]"
      />
    </View>
  );

  return (
    <PracticeBody footer={footer} footerVariant={answer ? 'raised' : 'transparent'}>
      <View>
        <PromptCard word={word}>
          <WritePrompt word={word} synonyms={synonyms} />
          {answer ? (
            <AnswerComparison word={word} answer={answer} />
          ) : (
            <TextField
              autoFocus
              isJapanese
              isLabelHidden
              label={t('practice.write.field')}
              error={
                isTooLong ? t('practice.write.tooLong', { count: MAX_ANSWER_LENGTH }) : undefined
              }
              autoComplete="off"
              // An English keyboard would replace romaji with the nearest English word.
              autoCorrect={false}
              returnKeyType="done"
              submitBehavior="submit"
              onChangeText={(text) => setAnswerText(text.trim())}
              onSubmitEditing={submitText}
              style={{ fontSize: 21, textAlign: 'center' }}
            >
              {!isTooLong && <KanaPreview word={word} answerText={answerText} />}
            </TextField>
          )}
        </PromptCard>
      </View>
    </PracticeBody>
  );
}
