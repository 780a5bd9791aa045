import type { TextbookWord } from '../../models/textbook/textbook';
import {
  toggleTextbookWords,
  useTextbookSelectionStore,
} from '../../stores/textbook-selection-store';
import { Chip } from '../ui/Chip';

/** Selects or deselects all of `words`. */
export function SelectionChip({ label, words }: { label: string; words: readonly TextbookWord[] }) {
  const areAllSelected = useTextbookSelectionStore(({ selectedIds }) =>
    words.every((word) => selectedIds.has(word.id)),
  );
  return (
    <Chip
      role="checkbox"
      label={label}
      icon={areAllSelected ? 'checkmark' : 'add'}
      isSelected={areAllSelected}
      onPress={() => toggleTextbookWords(words)}
    />
  );
}
