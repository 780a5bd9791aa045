import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReminderSettings } from '../../hooks/reminder/useReminderSettings';
import { useUpdateSettings } from '../../hooks/settings/useUpdateSettings';
import { isOvernight, isValidActiveHours } from '../../models/reminder/trigger-times';
import { Divider } from '../ui/RowGroup';
import { FieldError } from '../ui/TextField';
import { TimeRow } from './TimeRow';

type ActiveHoursField = 'activeFrom' | 'activeTo';

export function ActiveHoursRows() {
  const { t } = useTranslation();
  const settings = useReminderSettings();
  const updateSettings = useUpdateSettings();
  const [rejectedField, setRejectedField] = useState<ActiveHoursField | null>(null);
  const { activeFrom, activeTo } = settings;

  function changeTime(field: ActiveHoursField, time: string) {
    const isValid = isValidActiveHours({ activeFrom, activeTo, [field]: time });
    setRejectedField(isValid ? null : field);
    if (isValid) updateSettings({ [field]: time });
  }

  const error = (
    <View className="pb-3">
      <FieldError message={t('reminder.interval.equalTimes')} />
    </View>
  );
  return (
    <>
      <TimeRow
        icon="sunny"
        accent="rose"
        label={t('reminder.interval.activeFrom')}
        time={activeFrom}
        onChange={(time) => changeTime('activeFrom', time)}
      />
      {rejectedField === 'activeFrom' && error}
      <Divider />
      <TimeRow
        icon="moon"
        accent="violet"
        label={t('reminder.interval.activeTo')}
        time={activeTo}
        displayValue={
          isOvernight(settings) ? t('reminder.interval.nextDay', { time: activeTo }) : activeTo
        }
        onChange={(time) => changeTime('activeTo', time)}
      />
      {rejectedField === 'activeTo' && error}
    </>
  );
}
