import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpcomingReminders } from '../../hooks/reminder/useUpcomingReminders';
import type { ReminderKind, ReminderSource } from '../../models/reminder/reminder';
import { StackScreen } from '../layouts/StackScreen';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ControlRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryFallback';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { DeliveryBanner } from './DeliveryBanner';
import { NotificationPreview } from './NotificationPreview';
import { REMINDER_ICONS } from './reminder-icons';
import { ReminderSwitch } from './ReminderSwitch';
import { SourceRow } from './SourceRow';

function EmptySourceBanner({ kind, source }: { kind: ReminderKind; source: ReminderSource }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      message={t(`reminder.${kind}.emptySource`, { name: source.name })}
      action={{
        label: t('word.form.addTitle'),
        onPress: () =>
          navigation.navigate('AddWord', { wordbookId: source.wordbookId ?? undefined }),
      }}
    />
  );
}

/** The screen of one kind of reminder. `children` are the rows that set its times. */
export function ReminderLayout({ kind, children }: { kind: ReminderKind; children: ReactNode }) {
  const { t } = useTranslation();
  const upcomingQuery = useUpcomingReminders(kind);
  const source = upcomingQuery.data?.source;
  const nextReminder = upcomingQuery.data?.reminders[0];
  const title = t(`reminder.${kind}.title`);

  return (
    <StackScreen title={title}>
      <Card padding="rows">
        <ControlRow
          icon={REMINDER_ICONS[kind]}
          accent="amber"
          label={title}
          description={t(`reminder.${kind}.description`)}
        >
          <ReminderSwitch kind={kind} />
        </ControlRow>
        <DeliveryBanner kinds={[kind]} className="pb-3" />
      </Card>
      <Card padding="rows">
        <RowGroup>
          {children}
          <SourceRow kind={kind} source={source} />
        </RowGroup>
      </Card>
      {!source && <QueryFallback query={upcomingQuery} />}
      {source?.wordCount === 0 && <EmptySourceBanner kind={kind} source={source} />}
      {nextReminder && (
        <>
          <NotificationPreview reminder={nextReminder} />
          <Text size="caption" color="muted" className="px-4">
            {t(`reminder.${kind}.hint`)}
          </Text>
        </>
      )}
    </StackScreen>
  );
}
