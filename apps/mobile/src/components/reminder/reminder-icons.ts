import type { ReminderKind } from '../../models/reminder/reminder';
import type { IconName } from '../ui/Icon';

export const REMINDER_ICONS: Record<ReminderKind, IconName> = {
  daily: 'alarm',
  interval: 'notifications',
};
