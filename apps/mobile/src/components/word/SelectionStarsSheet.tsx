import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useSetWordStars } from '../../hooks/word/useWordMutations';
import { DEFAULT_STARS } from '../../models/word/word';
import { showToast } from '../../stores/toast-store';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { StarRating } from './StarRating';

interface SelectionStarsSheetProps extends DisclosureProps {
  wordIds: string[];
  onDone: () => void;
}

export function SelectionStarsSheet({ wordIds, onDone, ...sheetProps }: SelectionStarsSheetProps) {
  const { t } = useTranslation();
  const [stars, setStars] = useState(DEFAULT_STARS);
  const mutation = useSetWordStars();

  function reportSuccess() {
    showToast({ message: t('word.selection.starsSet', { count: wordIds.length, stars }) });
    onDone();
  }

  return (
    <Sheet {...sheetProps} title={t('word.selection.setStars')}>
      <View className="gap-5 pt-3">
        <StarRating value={stars} onChange={setStars} namePosition="below" />
        <Button
          label={t('word.selection.applyStars', { count: wordIds.length })}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate({ wordIds, stars }, { onSuccess: reportSuccess })}
        />
      </View>
    </Sheet>
  );
}
