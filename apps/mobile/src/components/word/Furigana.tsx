import { alignFurigana, type Spelling } from '@wakaba/japanese';
import { View } from 'react-native';

import { getWrittenForm } from '../../models/word/word';
import { JapaneseText } from '../ui/JapaneseText';

function getHeadwordSize(characterCount: number) {
  if (characterCount <= 5) return 'card';
  if (characterCount <= 7) return 'display';
  return characterCount <= 18 ? 'title' : 'headword';
}

/** A large headword with the reading over each run of kanji. Longer words get smaller and wrap. */
export function Furigana({
  word,
  isReadingShown = true,
}: {
  word: Spelling;
  isReadingShown?: boolean;
}) {
  const writtenForm = getWrittenForm(word);
  const size = getHeadwordSize(writtenForm.length);

  return (
    <View
      accessible
      aria-label={writtenForm}
      accessibilityLanguage="ja-JP"
      className="flex-row flex-wrap items-end justify-center self-stretch"
    >
      {alignFurigana(word).map(({ text, reading }, index) => (
        <View key={index} className="max-w-full items-center">
          {reading !== null && isReadingShown && (
            <JapaneseText
              size={size === 'card' ? 'body' : 'small'}
              color="muted"
              className="-mb-1 text-center"
            >
              {reading}
            </JapaneseText>
          )}
          <JapaneseText size={size} maxFontSizeMultiplier={1} className="text-center">
            {text}
          </JapaneseText>
        </View>
      ))}
    </View>
  );
}
