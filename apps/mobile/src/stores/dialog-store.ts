import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface DialogContent {
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
}

interface DialogState {
  request: { confirmation: Confirmation; resolve: (isConfirmed: boolean) => void } | null;
  /** Every open dialog by id, in opening order, including the one that shows `request`. */
  openDialogs: ReadonlyMap<string, DialogContent>;
}

export const useDialogStore = create<DialogState>(() => ({
  request: null,
  openDialogs: new Map(),
}));

/** Opens the dialog `id`, or updates it if it is open. */
export function showDialog(id: string, content: DialogContent): void {
  useDialogStore.setState((state) => ({
    openDialogs: new Map(state.openDialogs).set(id, content),
  }));
}

export function hideDialog(id: string): void {
  const openDialogs = new Map(useDialogStore.getState().openDialogs);
  openDialogs.delete(id);
  useDialogStore.setState({ openDialogs });
}

/** Whether a dialog other than a confirmation is open. Such a dialog may hold typed text. */
export function isFormDialogOpen(): boolean {
  const { request, openDialogs } = useDialogStore.getState();
  return openDialogs.size > (request ? 1 : 0);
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
