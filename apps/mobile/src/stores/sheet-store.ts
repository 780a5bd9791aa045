import { create } from 'zustand';

export const useSheetStore = create(() => ({ visibleSheetCount: 0 }));

export function changeVisibleSheetCount(difference: 1 | -1): void {
  useSheetStore.setState((state) => ({ visibleSheetCount: state.visibleSheetCount + difference }));
}
