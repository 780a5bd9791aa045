import type { ReminderKind } from './reminder';

export interface NotificationPermission {
  status: 'granted' | 'denied' | 'undetermined';
  canAskAgain: boolean;
  /** The kinds whose Android channel is turned off in the system settings. */
  blockedKinds: ReminderKind[];
}

/**
 * Returns why notifications of `kind` cannot be delivered, or null when there is nothing to report.
 * Android 13 reports `denied` before the first prompt, so while the reminder is off, only a denial
 * that another prompt cannot change is reported.
 */
export function findPermissionProblem(
  { status, canAskAgain, blockedKinds }: NotificationPermission,
  kind: ReminderKind,
  isReminderOn: boolean,
): 'denied' | 'undetermined' | null {
  if (status === 'granted') return isReminderOn && blockedKinds.includes(kind) ? 'denied' : null;
  return isReminderOn || !canAskAgain ? status : null;
}
