import { PARTS_OF_SPEECH, type PartOfSpeech } from '@wakaba/japanese';
import { useTranslation } from 'react-i18next';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { JapaneseText } from '../ui/JapaneseText';
import { OptionSheet, type Option } from '../ui/OptionSheet';

const EXAMPLE_WORDS: Record<PartOfSpeech, string> = {
  noun: '学生',
  verb1: '書く',
  verb2: '食べる',
  verb3: '来る',
  'i-adj': '高い',
  'na-adj': '静か',
  adverb: 'ゆっくり',
  particle: 'まで',
  expression: 'ありがとう',
  other: 'しかし',
};

export function usePartOfSpeechOptions(): Option<PartOfSpeech>[] {
  const { t } = useTranslation();
  return PARTS_OF_SPEECH.map((pos) => ({
    value: pos,
    label: t(`word.posFullNames.${pos}`),
    detail: <JapaneseText color="muted">{EXAMPLE_WORDS[pos]}</JapaneseText>,
  }));
}

interface PartOfSpeechSheetProps extends DisclosureProps {
  value: PartOfSpeech;
  onChange: (pos: PartOfSpeech) => void;
}

export function PartOfSpeechSheet(props: PartOfSpeechSheetProps) {
  const { t } = useTranslation();
  return <OptionSheet {...props} title={t('word.fields.pos')} options={usePartOfSpeechOptions()} />;
}
