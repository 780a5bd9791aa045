import { useTranslation } from 'react-i18next';

import { useReminderSettings } from '../../hooks/reminder/useReminderSettings';
import { useUpdateSettings } from '../../hooks/settings/useUpdateSettings';
import { useDisclosure } from '../../hooks/useDisclosure';
import { countTriggersPerDay } from '../../models/reminder/trigger-times';
import { REMINDER_INTERVAL_MINUTES, type Settings } from '../../models/settings/settings';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';

export function IntervalRow() {
  const { t } = useTranslation();
  const settings = useReminderSettings();
  const updateSettings = useUpdateSettings();
  const sheet = useDisclosure();

  function buildOption(intervalMinutes: Settings['intervalMinutes']) {
    const count = countTriggersPerDay({ ...settings, intervalMinutes });
    return {
      value: intervalMinutes,
      label: t('reminder.interval.minutes', { count: intervalMinutes }),
      description: t('reminder.interval.dailyCount', { count }),
    };
  }

  const selectedOption = buildOption(settings.intervalMinutes);
  return (
    <>
      <ListRow
        icon="timer"
        label={t('reminder.interval.frequency')}
        description={selectedOption.description}
        value={selectedOption.label}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('reminder.interval.frequency')}
        options={REMINDER_INTERVAL_MINUTES.map(buildOption)}
        value={selectedOption.value}
        onChange={(intervalMinutes) => updateSettings({ intervalMinutes })}
      />
    </>
  );
}
