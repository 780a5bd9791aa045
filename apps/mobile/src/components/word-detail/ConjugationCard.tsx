import { conjugateWord, type Headword, type PartOfSpeech } from '@wakaba/japanese';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { getWrittenForm } from '../../models/word/word';
import { Card, CardTitle } from '../ui/Card';
import { JapaneseText } from '../ui/JapaneseText';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { CardNotice } from './CardNotice';
import { ConjugationTable } from './ConjugationTable';

const INFLECTING_PARTS_OF_SPEECH: PartOfSpeech[] = ['verb1', 'verb2', 'verb3', 'i-adj', 'na-adj'];
const PREVIEW_FORM_COUNT = 4;
const CHARACTER_WIDTH = 15;
/** The screen's margins, the card's padding and the space between four columns. */
const RESERVED_WIDTH = 88;

/** The first four forms, with the whole table in a sheet. Renders nothing for a noun or adverb. */
export function ConjugationCard({ word, onEdit }: { word: Headword; onEdit: () => void }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const tableSheet = useDisclosure();
  if (!INFLECTING_PARTS_OF_SPEECH.includes(word.pos)) return null;

  const conjugations = conjugateWord(word);
  if (!conjugations) {
    return (
      <Card>
        <CardTitle title={t('wordDetail.conjugation.title')} />
        <CardNotice
          icon="git-branch"
          label={t('wordDetail.conjugation.unavailableTitle')}
          description={t('wordDetail.conjugation.unavailableMessage')}
          action={{ label: t('wordDetail.conjugation.edit'), onPress: onEdit }}
        />
      </Card>
    );
  }

  const previewForms = conjugations.slice(0, PREVIEW_FORM_COUNT);
  const columnWidth = (width - RESERVED_WIDTH) / PREVIEW_FORM_COUNT;
  const fitsOneRow = previewForms.every(
    (conjugation) =>
      getWrittenForm(conjugation).length * CHARACTER_WIDTH * fontScale <= columnWidth,
  );

  return (
    <Card>
      <CardTitle title={t('wordDetail.conjugation.title')}>
        <TextButton
          label={t('wordDetail.conjugation.showAll')}
          trailingIcon="chevron-forward"
          onPress={tableSheet.open}
        />
      </CardTitle>
      <View className="flex-row flex-wrap gap-y-2">
        {previewForms.map((conjugation) => (
          <View key={conjugation.form} className={fitsOneRow ? 'w-1/4' : 'w-1/2 px-1'}>
            <Text size="caption" color="muted" className="text-center">
              {t(`wordDetail.conjugation.forms.${conjugation.form}`)}
            </Text>
            <JapaneseText className="text-center">{getWrittenForm(conjugation)}</JapaneseText>
          </View>
        ))}
      </View>
      <Sheet
        {...tableSheet.props}
        title={t('wordDetail.conjugation.tableTitle', { word: getWrittenForm(word) })}
      >
        <ConjugationTable conjugations={conjugations} />
      </Sheet>
    </Card>
  );
}
