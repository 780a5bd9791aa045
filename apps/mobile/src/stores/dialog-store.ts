import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface DialogState {
  request: { confirmation: Confirmation; resolve: (isConfirmed: boolean) => void } | null;
  /** Counts every open dialog, including the one that shows `request`. */
  openDialogCount: number;
}

export const useDialogStore = create<DialogState>(() => ({ request: null, openDialogCount: 0 }));

export function changeOpenDialogCount(difference: 1 | -1): void {
  useDialogStore.setState((state) => ({ openDialogCount: state.openDialogCount + difference }));
}

/** Whether a dialog other than a confirmation is open. Such a dialog may hold typed text. */
export function isFormDialogOpen(): boolean {
  const { request, openDialogCount } = useDialogStore.getState();
  return openDialogCount > (request ? 1 : 0);
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ request: null });
}

/** Opens the app's dialog. Resolves to false when it is cancelled, dismissed or replaced. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useDialogStore.setState({ request: { confirmation, resolve } }));
}
