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
}

export const useDialogStore = create<DialogState>(() => ({ request: null }));

export function resolveConfirmation(isConfirmed: boolean): void {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ request: null });
}

/** Opens the app's dialog. Resolves to false when it is cancelled, dismissed or replaced. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useDialogStore.setState({ request: { confirmation, resolve } }));
}
