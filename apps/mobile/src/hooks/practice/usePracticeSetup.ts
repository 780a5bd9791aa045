import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  omitDeletedWordbooks,
  type PracticeFilters,
  type PracticeSetup,
} from '../../models/practice/practice-setup';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import { loadPracticeSetup, savePracticeSetup } from '../../services/practice/setup-storage';
import { useServices } from '../useServices';
import { useWordbookOverview } from '../wordbook/useWordbookQueries';

export interface SetupChanges extends Partial<Omit<PracticeSetup, 'filters'>> {
  filters?: Partial<PracticeFilters>;
}

export function createSetupQuery(storage: KeyValueStorage) {
  return queryOptions({ queryKey: ['practiceSetup'], queryFn: () => loadPracticeSetup(storage) });
}

/** The remembered choices of Practice Setup. `setup` is undefined while `pendingQuery` loads. */
export function usePracticeSetup() {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  const setupOptions = createSetupQuery(keyValueStorage);
  const setupQuery = useQuery(setupOptions);
  const overviewQuery = useWordbookOverview();
  const { mutate: storeSetup } = useMutation({
    mutationFn: (setup: PracticeSetup) => savePracticeSetup(keyValueStorage, setup),
  });

  function updateSetup(changes: SetupChanges) {
    const nextSetup = queryClient.setQueryData(
      setupOptions.queryKey,
      (setup) =>
        setup && { ...setup, ...changes, filters: { ...setup.filters, ...changes.filters } },
    );
    if (nextSetup) storeSetup(nextSetup);
  }

  const wordbooks = overviewQuery.data?.wordbooks;
  return {
    setup: setupQuery.data && wordbooks && omitDeletedWordbooks(setupQuery.data, wordbooks),
    pendingQuery: setupQuery.data ? overviewQuery : setupQuery,
    updateSetup,
  };
}
