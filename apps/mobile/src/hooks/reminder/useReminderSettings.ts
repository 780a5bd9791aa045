import { useShallow } from 'zustand/react/shallow';

import { selectReminderSettings, type ReminderSettings } from '../../models/reminder/reminder';
import { useSettingsStore } from '../../stores/settings-store';

/** The result keeps its identity until one of its fields changes. */
export function useReminderSettings(): ReminderSettings {
  return useSettingsStore(useShallow(selectReminderSettings));
}
