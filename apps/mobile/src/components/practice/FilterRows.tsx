import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLessonFilterLabel } from '../../hooks/textbook/useLessonFilterLabel';
import { useDisclosure, type DisclosureProps } from '../../hooks/useDisclosure';
import { useWordFilterLabels } from '../../hooks/word/useWordFilterLabels';
import { useWordbooks } from '../../hooks/wordbook/useWordbookQueries';
import { ACCURACY_BANDS, type PracticeFilters } from '../../models/practice/practice-setup';
import { toggleValue } from '../../models/toggle-value';
import { LessonFilterSheet } from '../textbook/LessonFilterSheet';
import { ListRow } from '../ui/ListRow';
import { FilterSheet } from '../ui/OptionSheet';
import { Divider } from '../ui/RowGroup';
import { PartOfSpeechFilterSheet, StarFilterSheet } from '../word/WordFilterSheets';
import { WordbookPicker } from '../wordbook/WordbookPicker';

interface FilterRowProps {
  label: string;
  /** Null or empty when the filter matches all words. */
  value: string | null;
  children: (sheetProps: DisclosureProps) => ReactNode;
}

function FilterRow({ label, value, children: renderSheet }: FilterRowProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow label={label} value={value || t('common.all')} onPress={sheet.open} />
      <Divider />
      {renderSheet(sheet.props)}
    </>
  );
}

interface FilterRowsProps {
  filters: PracticeFilters;
  onChange: (changes: Partial<PracticeFilters>) => void;
}

export function FilterRows({ filters, onChange }: FilterRowsProps) {
  const { wordbookIds, lessonIds, stars, accuracyBands, partsOfSpeech } = filters;
  const { t } = useTranslation();
  const { describeStars, describePartsOfSpeech } = useWordFilterLabels();
  const selectedWordbooks = useWordbooks()?.filter(({ id }) => wordbookIds.includes(id)) ?? [];
  const lessonLabel = useLessonFilterLabel(lessonIds);
  const bandOptions = ACCURACY_BANDS.map((band) => ({
    value: band,
    label: t(`practice.setup.accuracyBands.${band}`),
  }));
  const selectedBands = bandOptions.filter(({ value }) => accuracyBands.includes(value));

  return (
    <>
      <FilterRow
        label={t('wordbook.title')}
        value={selectedWordbooks.map(({ name }) => name).join('、')}
      >
        {(sheetProps) => (
          <WordbookPicker
            {...sheetProps}
            isMultiple
            title={t('wordbook.title')}
            selectedIds={wordbookIds}
            leadingOption={{
              icon: 'albums',
              label: t('wordbook.allWords'),
              isChecked: wordbookIds.length === 0,
              onPress: () => onChange({ wordbookIds: [] }),
            }}
            onSelect={({ id }) => onChange({ wordbookIds: toggleValue(wordbookIds, id) })}
          />
        )}
      </FilterRow>
      <FilterRow label={t('practice.setup.lessons')} value={lessonLabel}>
        {(sheetProps) => (
          <LessonFilterSheet
            {...sheetProps}
            lessonIds={lessonIds}
            onChange={(values) => onChange({ lessonIds: values })}
          />
        )}
      </FilterRow>
      <FilterRow label={t('word.sortKeys.stars')} value={describeStars(stars)}>
        {(sheetProps) => (
          <StarFilterSheet
            {...sheetProps}
            values={stars}
            onChange={(values) => onChange({ stars: values })}
          />
        )}
      </FilterRow>
      <FilterRow
        label={t('word.sortKeys.accuracy')}
        value={selectedBands.map(({ label }) => label).join('、')}
      >
        {(sheetProps) => (
          <FilterSheet
            {...sheetProps}
            title={t('word.sortKeys.accuracy')}
            allLabel={t('common.all')}
            options={bandOptions}
            values={accuracyBands}
            onChange={(values) => onChange({ accuracyBands: values })}
          />
        )}
      </FilterRow>
      <FilterRow label={t('word.fields.pos')} value={describePartsOfSpeech(partsOfSpeech)}>
        {(sheetProps) => (
          <PartOfSpeechFilterSheet
            {...sheetProps}
            values={partsOfSpeech}
            onChange={(values) => onChange({ partsOfSpeech: values })}
          />
        )}
      </FilterRow>
    </>
  );
}
