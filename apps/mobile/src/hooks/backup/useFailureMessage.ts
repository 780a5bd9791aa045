import { useTranslation } from 'react-i18next';

import { roundUpDelay } from '../../models/backup/sign-in';
import { getBackupFailure } from '../../services/backup/backup-failure';

/** Returns the learner's text for `error`, or undefined when `error` is null. */
export function useFailureMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  if (!error) return undefined;

  const { kind, retryAfterSeconds = 1 } = getBackupFailure(error);
  const { unit, count } = roundUpDelay(retryAfterSeconds);
  return t(`backup.errors.${kind}`, { delay: t(`backup.delay.${unit}`, { count }) });
}
