import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PracticeWord } from '../../models/practice/practice-session';
import { buildKanaHint } from '../../models/practice/synonyms';
import { Badge } from '../ui/Badge';
import { JapaneseText } from '../ui/JapaneseText';
import { MeaningText } from './MeaningText';

/** The meaning, with what distinguishes `word` from its `synonyms`. */
export function WritePrompt({ word, synonyms }: { word: PracticeWord; synonyms: PracticeWord[] }) {
  const { t } = useTranslation();
  const { prefix = '', kanaCount = null } = buildKanaHint(word, synonyms) ?? {};
  const prefixLabel = (
    <>
      {`${t('practice.write.startsWith')} `}
      <JapaneseText size="small" color="primary-subtle-foreground">
        {prefix}
      </JapaneseText>
    </>
  );

  return (
    <View className="gap-2 pb-4 pt-1">
      <MeaningText meaning={word.meaning} />
      <View className="flex-row flex-wrap justify-center gap-1.5">
        <Badge label={t(`word.pos.${word.pos}`)} />
        {prefix !== '' && <Badge label={prefixLabel} />}
        {kanaCount !== null && (
          <Badge label={t('practice.write.kanaCount', { count: kanaCount })} />
        )}
      </View>
    </View>
  );
}
