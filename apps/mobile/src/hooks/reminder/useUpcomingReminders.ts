import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ReminderKind } from '../../models/reminder/reminder';
import { getUpcomingReminders } from '../../services/reminder/upcoming-reminders';
import { useLibraryQuery } from '../useLibrary';
import { useServices } from '../useServices';
import { useReminderSettings } from './useReminderSettings';

/** A timer can fire slightly early, and would then read the same reminder again. */
const REFETCH_MARGIN_MS = 100;

/** The source and schedule of `kind`. Reads again once the first reminder has been delivered. */
export function useUpcomingReminders(kind: ReminderKind) {
  const { clock } = useServices();
  const settings = useReminderSettings();
  const query = useLibraryQuery(
    ['upcomingReminders', kind, settings],
    (library) => getUpcomingReminders(library, settings, kind),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const { data, refetch } = query;
  const nextTriggerAt = data?.reminders[0]?.triggerAt;

  useEffect(() => {
    if (nextTriggerAt === undefined) return;
    const delayMs = nextTriggerAt - clock.getTime() + REFETCH_MARGIN_MS;
    const timer = setTimeout(() => void refetch(), delayMs);
    return () => clearTimeout(timer);
  }, [nextTriggerAt, clock, refetch]);

  return query;
}
