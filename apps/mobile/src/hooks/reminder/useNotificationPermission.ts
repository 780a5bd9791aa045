import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { findPermissionProblem } from '../../models/reminder/notification-permission';
import { REMINDER_FIELDS, type ReminderKind } from '../../models/reminder/reminder';
import { requestReminderRebuild } from '../../stores/reminder-store';
import { useServices } from '../useServices';
import { useReminderSettings } from './useReminderSettings';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Returns why one of `kinds` cannot be delivered. Checks again on return to the foreground. */
export function usePermissionProblem(kinds: readonly ReminderKind[]) {
  const { notifications } = useServices();
  const settings = useReminderSettings();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });
  if (!permission) return null;

  const problems = kinds.map((kind) =>
    findPermissionProblem(permission, kind, settings[REMINDER_FIELDS[kind].isOn]),
  );
  return problems.find((problem) => problem !== null) ?? null;
}

/** Returns a function that asks for permission and then, whatever the answer, calls `onAnswer`. */
export function usePermissionRequest(onAnswer?: () => void): () => void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    // After a failed request the permission is still missing, which `usePermissionProblem` reports.
    meta: { handlesError: true },
    async onSettled() {
      await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
      onAnswer?.();
      requestReminderRebuild();
    },
  });
  return requestPermission;
}
