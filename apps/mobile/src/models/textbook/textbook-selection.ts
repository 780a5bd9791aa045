import { DEFAULT_STARS, type NewWord } from '../word/word';
import type { TextbookLesson, TextbookWord } from './textbook';

export function countSelectedWords(
  words: readonly TextbookWord[],
  selectedIds: ReadonlySet<string>,
): number {
  return words.filter((word) => selectedIds.has(word.id)).length;
}

/** Deselects `words` when all of them are selected, and selects them otherwise. */
export function toggleWords(
  words: readonly TextbookWord[],
  selectedIds: ReadonlySet<string>,
): Set<string> {
  const areAllSelected = words.every((word) => selectedIds.has(word.id));
  const nextIds = new Set(selectedIds);
  for (const { id } of words) {
    if (areAllSelected) nextIds.delete(id);
    else nextIds.add(id);
  }
  return nextIds;
}

/** Lists the selection in textbook order. A word selected in two lessons is listed once. */
export function listSelectedWords(
  lessons: readonly TextbookLesson[],
  selectedIds: ReadonlySet<string>,
): NewWord[] {
  const wordsByKey = new Map<string, NewWord>();
  const words = lessons.flatMap((lesson) => lesson.words);
  for (const { id, duplicateKey, kana, kanji, meaning, pos } of words) {
    if (!selectedIds.has(id) || wordsByKey.has(duplicateKey)) continue;
    wordsByKey.set(duplicateKey, {
      kana,
      kanji,
      meaning,
      pos,
      stars: DEFAULT_STARS,
      note: null,
      source: 'textbook',
      sourceRef: id,
    });
  }
  return [...wordsByKey.values()];
}
