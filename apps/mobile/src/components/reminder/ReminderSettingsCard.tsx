import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useReminderSettings } from '../../hooks/reminder/useReminderSettings';
import { REMINDER_KINDS, type ReminderKind } from '../../models/reminder/reminder';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { RowLabel } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { DeliveryBanner } from './DeliveryBanner';
import { REMINDER_ICONS } from './reminder-icons';
import { ReminderSwitch } from './ReminderSwitch';

interface ReminderRowProps {
  kind: ReminderKind;
  summary: string;
  onPress: () => void;
}

function ReminderRow({ kind, summary, onPress }: ReminderRowProps) {
  const { t } = useTranslation();
  const title = t(`reminder.${kind}.title`);
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={t('reminder.openOptions', { title })}
        aria-valuetext={summary}
        onPress={() => onPress()}
        className="min-h-[52px] flex-1 flex-row items-center gap-1 py-1 active:opacity-60"
      >
        <RowLabel icon={REMINDER_ICONS[kind]} accent="amber" label={title} />
        <View>
          <Badge label={summary} />
        </View>
      </Pressable>
      <ReminderSwitch kind={kind} />
    </View>
  );
}

/** The reminders on the Settings screen. A row opens the options of its reminder. */
export function ReminderSettingsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dailyTime, intervalMinutes } = useReminderSettings();

  return (
    <Card padding="rows">
      <DeliveryBanner kinds={REMINDER_KINDS} className="pb-1 pt-3" />
      <RowGroup>
        <ReminderRow
          kind="daily"
          summary={dailyTime}
          onPress={() => navigation.navigate('DailyReminder')}
        />
        <ReminderRow
          kind="interval"
          summary={t('reminder.interval.minutes', { count: intervalMinutes })}
          onPress={() => navigation.navigate('IntervalReminder')}
        />
      </RowGroup>
    </Card>
  );
}
