import { buildEntryKey } from '@wakaba/contracts';
import { ApiError } from '@wakaba/mobile/src/services/api/api-error';
import type { DictionaryClient } from '@wakaba/mobile/src/services/dictionary/dictionary-client';

import { DICTIONARY_ENTRIES } from '../fixtures/dictionary';
import type { Scenarios } from '../scenarios';

/** Answers from the fixture by substring, in Simplified Chinese only. */
export function createFakeDictionaryClient(scenarios: Scenarios): DictionaryClient {
  function throwScenarioFailure() {
    if (scenarios.has('dictionaryTimeout')) throw new ApiError({ kind: 'timeout' });
    if (scenarios.has('dictionaryError')) {
      throw new ApiError({ kind: 'refused', code: 'internal_error' });
    }
  }

  return {
    async searchWords(query) {
      throwScenarioFailure();
      return DICTIONARY_ENTRIES.map(({ hit }) => hit).filter(({ kana, kanji, meaning }) =>
        [kana, kanji, meaning].some((text) => text?.includes(query)),
      );
    },
    async listExamples(entryKey) {
      throwScenarioFailure();
      return DICTIONARY_ENTRIES.find(({ hit }) => buildEntryKey(hit) === entryKey)?.examples ?? [];
    },
  };
}
