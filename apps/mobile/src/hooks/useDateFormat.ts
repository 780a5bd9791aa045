import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

export function useDateFormat() {
  const { t } = useTranslation();
  const { clock } = useServices();

  /** Gives 今天, 昨天, "1 月 7 日", or the full date in another year. */
  function formatDate(time: number): string {
    const now = clock.getTime();
    const elapsedDays = differenceInCalendarDays(now, time);
    if (elapsedDays === 0) return t('common.date.today');
    if (elapsedDays === 1) return t('common.date.yesterday');

    return format(
      time,
      t(isSameYear(now, time) ? 'common.date.thisYearPattern' : 'common.date.otherYearPattern'),
    );
  }

  function formatDateTime(time: number): string {
    return `${formatDate(time)} ${format(time, 'HH:mm')}`;
  }

  return { formatDate, formatDateTime };
}
