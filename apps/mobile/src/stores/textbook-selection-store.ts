import { create } from 'zustand';

import type { TextbookWord } from '../models/textbook/textbook';
import { toggleWords } from '../models/textbook/textbook-selection';
import type { ImportTarget } from '../models/word-import/word-import';

interface TextbookSelection {
  selectedIds: ReadonlySet<string>;
  /** Null until the learner picks a wordbook. */
  chosenTarget: ImportTarget | null;
}

const EMPTY_SELECTION: TextbookSelection = { selectedIds: new Set(), chosenTarget: null };

/** The selection in the open volume, which its volume and lesson screens share. */
export const useTextbookSelectionStore = create<TextbookSelection>(() => EMPTY_SELECTION);

export function toggleTextbookWords(words: readonly TextbookWord[]): void {
  useTextbookSelectionStore.setState(({ selectedIds }) => ({
    selectedIds: toggleWords(words, selectedIds),
  }));
}

export function deselectTextbookWords(): void {
  useTextbookSelectionStore.setState({ selectedIds: EMPTY_SELECTION.selectedIds });
}

export function setTextbookTarget(chosenTarget: ImportTarget): void {
  useTextbookSelectionStore.setState({ chosenTarget });
}

export function resetTextbookSelection(): void {
  useTextbookSelectionStore.setState(EMPTY_SELECTION);
}
