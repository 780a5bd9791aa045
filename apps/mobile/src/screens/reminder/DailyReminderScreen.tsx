import { useTranslation } from 'react-i18next';

import { ReminderLayout } from '../../components/reminder/ReminderLayout';
import { TimeRow } from '../../components/reminder/TimeRow';
import { useUpdateSettings } from '../../hooks/settings/useUpdateSettings';
import { useSettingsStore } from '../../stores/settings-store';

export function DailyReminderScreen() {
  const { t } = useTranslation();
  const dailyTime = useSettingsStore((settings) => settings.dailyTime);
  const updateSettings = useUpdateSettings();

  return (
    <ReminderLayout kind="daily">
      <TimeRow
        icon="time"
        label={t('reminder.daily.time')}
        time={dailyTime}
        onChange={(time) => updateSettings({ dailyTime: time })}
      />
    </ReminderLayout>
  );
}
