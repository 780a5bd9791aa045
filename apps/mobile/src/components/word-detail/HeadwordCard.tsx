import { formatRomaji } from '@wakaba/japanese';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSetWordStars } from '../../hooks/word/useWordMutations';
import type { Word } from '../../models/word/word';
import { PronunciationPanel } from '../speech/PronunciationPanel';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { JapaneseText } from '../ui/JapaneseText';
import { Text } from '../ui/Text';
import { Furigana } from '../word/Furigana';
import { StarRating } from '../word/StarRating';

/** A longer meaning is set as a paragraph. */
const MAX_SHORT_MEANING_LENGTH = 24;

export function HeadwordCard({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { mutate: setStars } = useSetWordStars();
  const isMeaningShort = word.meaning.length <= MAX_SHORT_MEANING_LENGTH;

  return (
    <Card className="gap-2">
      <View className="items-center">
        <Furigana word={word} />
        <View className="flex-row flex-wrap items-center justify-center gap-x-2.5 gap-y-1 self-stretch">
          {word.kanji !== null && (
            <JapaneseText selectable color="muted" className="max-w-full text-center">
              {word.kana}
            </JapaneseText>
          )}
          <Text selectable color="muted" className="max-w-full text-center">
            {formatRomaji(word.kana, word.pos)}
          </Text>
          <Badge label={t(`word.pos.${word.pos}`)} />
        </View>
        <Text
          selectable
          isBold={isMeaningShort}
          size={isMeaningShort ? 'headword' : 'body'}
          className={isMeaningShort ? 'mt-2 text-center' : 'mt-2 self-stretch'}
        >
          {word.meaning}
        </Text>
        <StarRating
          namePosition="below"
          value={word.stars}
          onChange={(stars) => setStars({ wordIds: [word.id], stars })}
        />
      </View>
      <PronunciationPanel kana={word.kana} />
    </Card>
  );
}
