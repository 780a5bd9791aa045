import type { MutationStatus } from '@tanstack/react-query';
import { create } from 'zustand';

/** `status` returns to idle when the import's report is closed or its screen is left. */
export const useWordImportStore = create<{ status: MutationStatus }>(() => ({ status: 'idle' }));
