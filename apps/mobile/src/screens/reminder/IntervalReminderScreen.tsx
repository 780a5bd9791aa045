import { ActiveHoursRows } from '../../components/reminder/ActiveHoursRows';
import { IntervalRow } from '../../components/reminder/IntervalRow';
import { ReminderLayout } from '../../components/reminder/ReminderLayout';

export function IntervalReminderScreen() {
  return (
    <ReminderLayout kind="interval">
      <IntervalRow />
      <ActiveHoursRows />
    </ReminderLayout>
  );
}
