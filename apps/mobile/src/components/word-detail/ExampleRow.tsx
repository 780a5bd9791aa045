import type { ExampleSentence } from '@wakaba/contracts';
import { findWordInSentence, type Headword } from '@wakaba/japanese';
import { View } from 'react-native';

import { JapaneseText } from '../ui/JapaneseText';
import { Text } from '../ui/Text';
import { SpeakButton } from '../word/SpeakButton';

function HighlightedSentence({ sentence, word }: { sentence: string; word: Headword }) {
  const range = findWordInSentence(word, sentence);
  if (!range) return <JapaneseText size="section">{sentence}</JapaneseText>;

  return (
    <JapaneseText size="section">
      {sentence.slice(0, range.start)}
      <JapaneseText testID="highlight" size="section" color="primary" className="underline">
        {sentence.slice(range.start, range.end)}
      </JapaneseText>
      {sentence.slice(range.end)}
    </JapaneseText>
  );
}

export function ExampleRow({ example, word }: { example: ExampleSentence; word: Headword }) {
  return (
    <View className="flex-row items-center rounded-control bg-background py-2.5 pl-3.5">
      <View className="flex-1 gap-0.5">
        <HighlightedSentence sentence={example.ja} word={word} />
        <Text size="caption" color="muted">
          {example.zh}
        </Text>
      </View>
      <SpeakButton text={example.ja} />
    </View>
  );
}
