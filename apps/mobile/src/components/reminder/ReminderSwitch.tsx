import { useTranslation } from 'react-i18next';

import { usePermissionRequest } from '../../hooks/reminder/useNotificationPermission';
import { useUpdateSettings } from '../../hooks/settings/useUpdateSettings';
import { REMINDER_FIELDS, type ReminderKind } from '../../models/reminder/reminder';
import { useSettingsStore } from '../../stores/settings-store';
import { Switch } from '../ui/Switch';

/** Turns on after a denial too, so allowing notifications in the system settings is the last step. */
export function ReminderSwitch({ kind }: { kind: ReminderKind }) {
  const { t } = useTranslation();
  const field = REMINDER_FIELDS[kind].isOn;
  const isOn = useSettingsStore((settings) => settings[field]);
  const updateSettings = useUpdateSettings();
  const enableReminder = usePermissionRequest(() => updateSettings({ [field]: true }));

  return (
    <Switch
      label={t(`reminder.${kind}.title`)}
      isOn={isOn}
      onChange={(isTurnedOn) =>
        isTurnedOn ? enableReminder() : updateSettings({ [field]: false })
      }
    />
  );
}
