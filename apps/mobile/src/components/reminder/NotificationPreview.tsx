import { differenceInCalendarDays, format } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermissionProblem } from '../../hooks/reminder/useNotificationPermission';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServices } from '../../hooks/useServices';
import { REMINDER_FIELDS, type Reminder } from '../../models/reminder/reminder';
import { useSettingsStore } from '../../stores/settings-store';
import { SHADOWS } from '../../theme/theme';
import { Card, CardTitle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

function DeliveryStatus({ reminder: { target, triggerAt } }: { reminder: Reminder }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDateTime } = useDateFormat();
  const isOn = useSettingsStore((settings) => settings[REMINDER_FIELDS[target.kind].isOn]);
  const isAllowed = usePermissionProblem([target.kind]) === null;

  function describeStatus(): string {
    if (!isOn) return t('reminder.preview.turnedOff');
    if (!isAllowed) return t('reminder.preview.notAllowed');
    const dateTime =
      differenceInCalendarDays(triggerAt, clock.getTime()) === 1
        ? t('reminder.preview.tomorrow', { time: format(triggerAt, 'HH:mm') })
        : formatDateTime(triggerAt);
    return t('reminder.preview.next', { dateTime });
  }

  const isActive = isOn && isAllowed;
  const color = isActive ? 'primary-subtle-foreground' : 'muted';
  return (
    <View aria-live="polite" className="mt-3 flex-row items-center justify-center gap-1.5">
      <Icon name={isActive ? 'time' : 'notifications-off-outline'} size={16} color={color} />
      <Text size="caption" isBold={isActive} color={color} className="shrink">
        {describeStatus()}
      </Text>
    </View>
  );
}

/** Draws `reminder` as the system does, in the system font, and says when it arrives. */
export function NotificationPreview({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation();
  return (
    <Card gradient="cool">
      <CardTitle title={t('reminder.preview.title')} />
      <View
        accessible
        className="flex-row items-center gap-3 rounded-row bg-surface p-3"
        style={SHADOWS.floating}
      >
        <View className="rounded-xl border border-border bg-background p-1.5">
          <Logo size={28} />
        </View>
        <View className="flex-1">
          <View className="flex-row items-center justify-between gap-2">
            <Text isBold numberOfLines={1} className="shrink">
              {reminder.title}
            </Text>
            <Text size="small" color="muted">
              {format(reminder.triggerAt, 'HH:mm')}
            </Text>
          </View>
          <Text numberOfLines={4}>{reminder.body}</Text>
        </View>
      </View>
      <DeliveryStatus reminder={reminder} />
    </Card>
  );
}
