import type { DictionaryHit } from '@wakaba/contracts';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getWrittenForm } from '../../models/word/word';
import { SHADOWS } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import { Chip } from '../ui/Chip';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { WordSummary } from '../word/WordSummary';

interface HitRowProps {
  hit: DictionaryHit;
  /** The library word with the same spelling, if there is one. */
  existingWordId: string | undefined;
  onSelectHit: (hit: DictionaryHit) => void;
  onOpenWord: (wordId: string) => void;
}

export function HitRow({ hit, existingWordId, onSelectHit, onOpenWord }: HitRowProps) {
  const { t } = useTranslation();
  const posName = t(`word.pos.${hit.pos}`);
  return (
    <View className="flex-row items-center rounded-row bg-surface" style={SHADOWS.card}>
      <Pressable
        testID="dictionary-hit"
        role="button"
        aria-label={[hit.kanji, hit.kana, hit.meaning, posName].filter(Boolean).join('，')}
        onPress={() => onSelectHit(hit)}
        className="flex-1 flex-row items-center gap-2.5 py-2.5 pl-4 pr-3 active:opacity-60"
      >
        <WordSummary word={hit}>
          <View className="mt-0.5 flex-row items-start gap-2">
            <Badge label={posName} />
            <Text numberOfLines={3} className="-mt-px flex-1">
              {hit.meaning}
            </Text>
          </View>
        </WordSummary>
        {existingWordId === undefined && <IconTile icon="add" size={34} />}
      </Pressable>
      {existingWordId !== undefined && (
        <View className="pr-3">
          <Chip
            icon="checkmark"
            label={t('dictionary.inLibrary')}
            accessibilityLabel={t('dictionary.openWord', { word: getWrittenForm(hit) })}
            onPress={() => onOpenWord(existingWordId)}
          />
        </View>
      )}
    </View>
  );
}
