import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAutoPlay } from '../../hooks/practice/useAutoPlay';
import { useRoundActions } from '../../hooks/practice/useRoundActions';
import { getOptionText } from '../../models/practice/choice-options';
import type { Round } from '../../models/practice/practice-run';
import type { ChoiceMode, PracticeWord } from '../../models/practice/practice-session';
import { Badge } from '../ui/Badge';
import { Furigana } from '../word/Furigana';
import { SpeakButton } from '../word/SpeakButton';
import { AnswerFeedback } from './AnswerFeedback';
import { ChoiceOption, type OptionMark } from './ChoiceOption';
import { GiveUpButton } from './GiveUpButton';
import { MeaningText } from './MeaningText';
import { PracticeBody } from './PracticeLayout';
import { PromptCard } from './PromptCard';

const OPTION_LETTERS = 'ABCD';

/** The header, options and feedback. The card gets the rest, so answering moves no option. */
const RESERVED_HEIGHT = 520;

/** Mode B: choose the kana for a meaning, or the meaning for kana. */
export function ChoiceRound({ round, mode }: { round: Round; mode: ChoiceMode }) {
  const { word, options, answer } = round;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const { submitAnswer, showNextRound } = useRoundActions(round);
  const isKanaPrompt = mode === 'B_kanaToZh';
  useAutoPlay(word.kana, isKanaPrompt || answer !== null);

  function getMark(option: PracticeWord): OptionMark {
    if (!answer) return null;
    if (option.id === word.id) return 'correct';
    return getOptionText(option, mode) === answer.answerText ? 'wrong' : null;
  }

  function selectOption(option: PracticeWord) {
    submitAnswer({ isCorrect: option.id === word.id, answerText: getOptionText(option, mode) });
  }

  const footer = answer ? (
    <AnswerFeedback word={word} isCorrect={answer.isCorrect} onNext={showNextRound} />
  ) : (
    <GiveUpButton onAnswer={submitAnswer} />
  );

  return (
    <PracticeBody footer={footer} footerVariant={answer ? 'raised' : 'transparent'}>
      <View style={{ minHeight: Math.max(0, safeHeight - RESERVED_HEIGHT) }}>
        <PromptCard word={word}>
          <View className="grow items-center justify-center gap-2">
            {isKanaPrompt ? (
              <>
                <View testID="kana" className="self-stretch">
                  <Furigana word={{ kana: word.kana, kanji: null }} />
                </View>
                <SpeakButton variant="subtle" text={word.kana} />
              </>
            ) : (
              <>
                <MeaningText meaning={word.meaning} />
                <Badge label={t(`word.pos.${word.pos}`)} />
              </>
            )}
          </View>
        </PromptCard>
      </View>
      <View className="gap-2.5">
        {options.map((option, index) => (
          <ChoiceOption
            key={option.id}
            letter={OPTION_LETTERS.charAt(index)}
            text={getOptionText(option, mode)}
            isJapanese={!isKanaPrompt}
            mark={getMark(option)}
            isDisabled={answer !== null}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </PracticeBody>
  );
}
