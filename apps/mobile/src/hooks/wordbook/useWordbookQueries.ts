import type { WordbookSummary } from '../../models/wordbook/wordbook';
import { listWordbookIdsOfWord } from '../../services/wordbook/wordbook-links';
import {
  findWordbookDetail,
  getWordbookOverview,
} from '../../services/wordbook/wordbook-summaries';
import { useLibraryQuery } from '../useLibrary';

export function useWordbookOverview() {
  return useLibraryQuery(['wordbookOverview'], getWordbookOverview);
}

/** Returns every wordbook, oldest first, or undefined while loading. */
export function useWordbooks(): WordbookSummary[] | undefined {
  return useWordbookOverview().data?.wordbooks;
}

/** The data is null when the wordbook has been deleted. */
export function useWordbookDetail(wordbookId: string) {
  return useLibraryQuery(['wordbookDetail', wordbookId], (library) =>
    findWordbookDetail(library, wordbookId),
  );
}

export function useWordbookIdsOfWord(wordId: string) {
  return useLibraryQuery(['wordbookIdsOfWord', wordId], (library) =>
    listWordbookIdsOfWord(library, wordId),
  );
}
