import type { Spelling } from '@wakaba/japanese';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getWrittenForm } from '../../models/word/word';
import { JapaneseText } from '../ui/JapaneseText';
import { Text } from '../ui/Text';

/** The written form, followed by the kana when that differs, on one line. */
export function WordSpelling({ word }: { word: Spelling }) {
  return (
    <JapaneseText size="headword" numberOfLines={1}>
      <JapaneseText size="headword">{getWrittenForm(word)}</JapaneseText>
      {getWrittenForm(word) !== word.kana && (
        <JapaneseText size="caption" color="muted">{`\u2002${word.kana}`}</JapaneseText>
      )}
    </JapaneseText>
  );
}

interface WordSummaryProps {
  word: Spelling & { meaning: string };
  /** Replaces the meaning. */
  children?: ReactNode;
}

/** The spelling over the meaning. It takes the free width of its row. */
export function WordSummary({ word, children }: WordSummaryProps) {
  return (
    <View className="flex-1">
      <WordSpelling word={word} />
      {children ?? <Text numberOfLines={1}>{word.meaning}</Text>}
    </View>
  );
}
