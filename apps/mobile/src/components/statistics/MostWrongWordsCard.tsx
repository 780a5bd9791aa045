import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useStartWordPractice } from '../../hooks/practice/useStartWordPractice';
import type { WrongWord } from '../../models/statistics/statistics';
import { getWrittenForm } from '../../models/word/word';
import { Button } from '../ui/Button';
import { Card, CardTitle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { WordSummary } from '../word/WordSummary';

const COLLAPSED_ROW_COUNT = 3;

function WrongWordRow({ word }: { word: WrongWord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wrongCountText = t('statistics.wrongWords.wrongCount', { count: word.wrongCount });
  return (
    <Pressable
      role="button"
      testID="wrong-word-row"
      aria-label={[getWrittenForm(word), word.meaning, wrongCountText].join('，')}
      onPress={() => navigation.navigate('WordDetail', { wordId: word.id })}
      className="flex-row items-center gap-2 py-2 active:opacity-60"
    >
      <WordSummary word={word} />
      <Text size="caption" color="danger">
        {wrongCountText}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Pressable>
  );
}

export function MostWrongWordsCard({ words }: { words: WrongWord[] }) {
  const { t } = useTranslation();
  const startPractice = useStartWordPractice();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleWords = isExpanded ? words : words.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card>
      <CardTitle title={t('statistics.wrongWords.title')}>
        {words.length > COLLAPSED_ROW_COUNT && (
          <TextButton
            label={t(isExpanded ? 'common.collapse' : 'statistics.wrongWords.expand')}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </CardTitle>
      <RowGroup>
        {visibleWords.map((word) => (
          <WrongWordRow key={word.id} word={word} />
        ))}
      </RowGroup>
      <Button
        size="small"
        icon="flash"
        label={t('statistics.wrongWords.practice', { count: words.length })}
        onPress={() => startPractice(words.map(({ id }) => id))}
        className="mt-2"
      />
    </Card>
  );
}
