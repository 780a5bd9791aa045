import { useTranslation } from 'react-i18next';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import {
  SORT_DIRECTIONS,
  SORT_KEYS,
  type SortDirection,
  type SortKey,
  type WordSort,
} from '../../models/word/word-query';
import { OptionRow } from '../ui/OptionRow';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';

/** The direction that each sort starts in: newest, あ, most stars, weakest, nouns first. */
const INITIAL_DIRECTIONS: Record<SortKey, SortDirection> = {
  createdAt: 'desc',
  kana: 'asc',
  stars: 'desc',
  accuracy: 'asc',
  pos: 'asc',
};

interface SortSheetProps extends DisclosureProps {
  title: string;
  sort: WordSort;
  onChange: (sort: WordSort) => void;
}

export function SortSheet({ sort, onChange, ...sheetProps }: SortSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} hasDoneButton>
      <RowGroup>
        {SORT_KEYS.map((sortKey) => (
          <OptionRow
            key={sortKey}
            role="radio"
            label={t(`word.sortKeys.${sortKey}`)}
            isChecked={sortKey === sort.sortKey}
            onPress={() => onChange({ sortKey, sortDir: INITIAL_DIRECTIONS[sortKey] })}
          />
        ))}
      </RowGroup>
      <SegmentedControl
        label={t('word.list.sortDirection')}
        options={SORT_DIRECTIONS.map((value) => ({
          value,
          label: t(`word.sortDirections.${value}`),
        }))}
        value={sort.sortDir}
        onChange={(sortDir) => onChange({ ...sort, sortDir })}
      />
    </Sheet>
  );
}
