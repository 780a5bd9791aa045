import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildKanaHint } from '../../models/practice/kana-hint';
import type { PracticeWord } from '../../models/practice/practice-session';
import { Badge } from '../ui/Badge';
import { JapaneseText } from '../ui/JapaneseText';
import { MeaningText } from './MeaningText';

function KanaBadge({ label, kana }: { label: string; kana: string }) {
  return (
    <Badge
      label={
        <>
          {`${label} `}
          <JapaneseText size="small" color="primary-subtle-foreground">
            {kana}
          </JapaneseText>
        </>
      }
    />
  );
}

/** The meaning, with what distinguishes `word` from its `synonyms`. */
export function WritePrompt({ word, synonyms }: { word: PracticeWord; synonyms: PracticeWord[] }) {
  const { t } = useTranslation();
  const { prefix, suffix, kanaCount } = buildKanaHint(word, synonyms);

  return (
    <View className="gap-2 pb-4 pt-1">
      <MeaningText meaning={word.meaning} />
      <View className="flex-row flex-wrap justify-center gap-1.5">
        <Badge label={t(`word.pos.${word.pos}`)} />
        {prefix !== undefined && <KanaBadge label={t('practice.write.startsWith')} kana={prefix} />}
        {suffix !== undefined && <KanaBadge label={t('practice.write.endsWith')} kana={suffix} />}
        {kanaCount !== undefined && (
          <Badge label={t('practice.write.kanaCount', { count: kanaCount })} />
        )}
      </View>
    </View>
  );
}
