import { RESEND_INTERVAL_SECONDS, SIGN_IN_CODE_LENGTH } from '@wakaba/contracts';
import { differenceInSeconds } from 'date-fns';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';

/** Keeps the first six digits of typed or pasted text: "验证码 ００４ 217" gives "004217". */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export function calculateResendDelaySeconds(codeSentAt: number, now: number): number {
  return Math.max(0, RESEND_INTERVAL_SECONDS - differenceInSeconds(now, codeSentAt));
}

/** Rounds up, so that a retry after the displayed delay is accepted: 61 s gives 2 minutes. */
export function roundUpDelay(seconds: number): {
  unit: 'seconds' | 'minutes' | 'hours';
  count: number;
} {
  if (seconds <= secondsInMinute) return { unit: 'seconds', count: seconds };
  if (seconds <= secondsInHour)
    return { unit: 'minutes', count: Math.ceil(seconds / secondsInMinute) };
  return { unit: 'hours', count: Math.ceil(seconds / secondsInHour) };
}
