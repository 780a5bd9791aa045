import { insertRows } from '@wakaba/mobile/src/database/bulk';
import type { Library } from '@wakaba/mobile/src/services/library';
import { buildNewWordRow } from '@wakaba/mobile/src/services/word/word-rows';
import { addWordsToWordbook } from '@wakaba/mobile/src/services/wordbook/wordbook-links';
import { createWordbook } from '@wakaba/mobile/src/services/wordbook/wordbooks';
import { millisecondsInMinute } from 'date-fns/constants';

import { generateWords } from './generated-words';
import { listSessionStartTimes, seedPracticeHistory } from './practice-history';

export interface LibrarySize {
  wordCount: number;
  wordbookCount: number;
  answerCount: number;
}

/** Fills `library` with generated words, spread evenly over the wordbooks, and their history. */
export async function seedGeneratedLibrary(
  library: Library,
  { wordCount, wordbookCount, answerCount }: LibrarySize,
): Promise<void> {
  const now = library.clock.getTime();
  const rows = generateWords(wordCount).map((word, index) =>
    buildNewWordRow(word, library.generateId(), now - (wordCount - index) * millisecondsInMinute),
  );
  await insertRows(library.database, 'words', rows);

  const wordIds = rows.map((row) => row.id);
  for (let wordbookIndex = 0; wordbookIndex < wordbookCount; wordbookIndex += 1) {
    const wordbook = await createWordbook(library, { name: `第 ${wordbookIndex + 1} 册` });
    const memberIds = wordIds.filter((_, index) => index % wordbookCount === wordbookIndex);
    await addWordsToWordbook(library, wordbook.id, memberIds);
  }
  await seedPracticeHistory(library, wordIds, listSessionStartTimes(answerCount, now));
}
