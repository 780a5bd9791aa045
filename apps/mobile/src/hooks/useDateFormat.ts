import { focusManager } from '@tanstack/react-query';
import { differenceInCalendarDays, format, isSameYear, startOfDay } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

export function useDateFormat() {
  const { t } = useTranslation();
  const { clock } = useServices();
  // Renders again on a new date, which changes 今天 and 明天 even when no data has changed.
  const today = useSyncExternalStore(focusManager.subscribe, () =>
    startOfDay(clock.getTime()).getTime(),
  );

  /** Gives 今天, 昨天, "1 月 7 日", or the full date in another year. */
  function formatDate(time: number): string {
    const elapsedDays = differenceInCalendarDays(today, time);
    if (elapsedDays === 0) return t('common.date.today');
    if (elapsedDays === 1) return t('common.date.yesterday');

    return format(
      time,
      t(isSameYear(today, time) ? 'common.date.thisYearPattern' : 'common.date.otherYearPattern'),
    );
  }

  function formatDateTime(time: number): string {
    return `${formatDate(time)} ${format(time, 'HH:mm')}`;
  }

  return { formatDate, formatDateTime };
}
