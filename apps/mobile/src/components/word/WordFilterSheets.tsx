import type { PartOfSpeech } from '@wakaba/japanese';
import { useTranslation } from 'react-i18next';

import { STAR_LEVELS, type Stars } from '../../models/word/word';
import { FilterSheet, type FilterSheetProps } from '../ui/OptionSheet';
import { usePartOfSpeechOptions } from './PartOfSpeechSheet';
import { StarIndicator } from './StarIndicator';

type WordFilterSheetProps<Value> = Omit<FilterSheetProps<Value>, 'title' | 'allLabel' | 'options'>;

export function StarFilterSheet(props: WordFilterSheetProps<Stars>) {
  const { t } = useTranslation();
  const options = STAR_LEVELS.map((stars) => ({
    value: stars,
    label: t('word.starCount', { count: stars }),
    description: t(`word.starLevels.${stars}`),
    detail: <StarIndicator stars={stars} />,
  }));
  return (
    <FilterSheet
      {...props}
      title={t('word.sortKeys.stars')}
      allLabel={t('common.all')}
      options={options}
    />
  );
}

export function PartOfSpeechFilterSheet(props: WordFilterSheetProps<PartOfSpeech>) {
  const { t } = useTranslation();
  return (
    <FilterSheet
      {...props}
      title={t('word.fields.pos')}
      allLabel={t('common.all')}
      options={usePartOfSpeechOptions()}
    />
  );
}
