import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  usePermissionProblem,
  usePermissionRequest,
} from '../../hooks/reminder/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import type { ReminderKind } from '../../models/reminder/reminder';
import { requestReminderRebuild, useReminderStore } from '../../stores/reminder-store';
import { Banner } from '../ui/Banner';

interface DeliveryBannerProps {
  kinds: readonly ReminderKind[];
  className?: string;
}

/** Says why reminders of `kinds` will not arrive, with the fix. Renders nothing when they will. */
export function DeliveryBanner({ kinds, className }: DeliveryBannerProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const permissionProblem = usePermissionProblem(kinds);
  const requestPermission = usePermissionRequest();
  const hasRebuildFailed = useReminderStore((state) => state.hasRebuildFailed);
  if (!permissionProblem && !hasRebuildFailed) return null;

  const contents = {
    denied: {
      message: t('reminder.permission.denied'),
      action: { label: t('common.openSettings'), onPress: () => system.openAppSettings() },
    },
    // Settings restored onto a new phone: iOS lists the permission only after the first prompt.
    undetermined: {
      message: t('reminder.permission.undetermined'),
      action: { label: t('reminder.permission.allow'), onPress: requestPermission },
    },
    rebuildFailed: {
      message: t('reminder.scheduleFailed'),
      action: { label: t('common.retry'), onPress: requestReminderRebuild },
    },
  };
  return (
    <View className={className}>
      <Banner tone="warning" {...contents[permissionProblem ?? 'rebuildFailed']} />
    </View>
  );
}
