import type { Conjugation } from '@wakaba/japanese';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getWrittenForm } from '../../models/word/word';
import { JapaneseText } from '../ui/JapaneseText';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { SpeakButton } from '../word/SpeakButton';

/** Each form has its reading, because a kanji can hide a change of stem: 来ない is こない. */
export function ConjugationTable({ conjugations }: { conjugations: Conjugation[] }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {conjugations.map((conjugation) => (
        <View key={conjugation.form} className="flex-row items-center gap-2 py-1">
          <Text size="caption" color="muted" className="w-20">
            {t(`wordDetail.conjugation.forms.${conjugation.form}`)}
          </Text>
          <View className="flex-1">
            <JapaneseText size="section">{getWrittenForm(conjugation)}</JapaneseText>
            {conjugation.kanji !== null && (
              <JapaneseText size="small" color="muted">
                {conjugation.kana}
              </JapaneseText>
            )}
          </View>
          <SpeakButton text={conjugation.kana} />
        </View>
      ))}
    </RowGroup>
  );
}
