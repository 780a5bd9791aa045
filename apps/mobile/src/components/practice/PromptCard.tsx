import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteCurrentWord } from '../../hooks/practice/useRoundActions';
import { useSetWordStars } from '../../hooks/word/useWordMutations';
import { useWord } from '../../hooks/word/useWordQueries';
import type { PracticeWord } from '../../models/practice/practice-session';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { StarRating } from '../word/StarRating';

/** The card of a round, with the word's stars and its delete button above `children`. */
export function PromptCard({ word, children }: { word: PracticeWord; children: ReactNode }) {
  const { t } = useTranslation();
  const { stars } = useWord(word.id).data ?? word;
  const starsUpdate = useSetWordStars();
  const deleteCurrentWord = useDeleteCurrentWord();

  return (
    <Card padding="none" className="grow px-4 pb-4 pt-2">
      <View className="-ml-2 -mr-3 flex-row items-center justify-between">
        <View className="shrink overflow-hidden">
          <StarRating
            value={stars}
            onChange={(value) => starsUpdate.mutate({ wordIds: [word.id], stars: value })}
          />
        </View>
        <IconButton
          icon="trash-outline"
          label={t('practice.session.deleteWord')}
          onPress={deleteCurrentWord}
        />
      </View>
      {children}
    </Card>
  );
}
