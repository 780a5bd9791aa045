import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '../useServices';
import { createSetupQuery } from './usePracticeSetup';
import { useStartPractice } from './useStartPractice';

/** Returns a function that runs one round per word, in the mode that Practice Setup remembers. */
export function useStartWordPractice(): (wordIds: string[]) => void {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();

  return useStartPractice(async (wordIds: string[]) => {
    const { mode } = await queryClient.ensureQueryData(createSetupQuery(keyValueStorage));
    return { source: 'words', mode, wordIds };
  }).mutate;
}
