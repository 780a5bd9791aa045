import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { VerifyCodeBody } from '@wakaba/contracts';
import { useSyncExternalStore } from 'react';

import { calculateResendDelaySeconds } from '../../models/backup/sign-in';
import { saveAccount } from '../../services/backup/account-storage';
import { recordCodeRequest, useAccountStore } from '../../stores/account-store';
import { useLocale } from '../../stores/settings-store';
import { useServices } from '../useServices';
import { ACCOUNT_QUERY_KEY } from './useAccount';

/** Shorter than a second, so that timer drift skips no number. */
const COUNTDOWN_INTERVAL_MS = 250;

export function useCodeRequest() {
  const { backupClient, clock } = useServices();
  const locale = useLocale();
  return useMutation({
    mutationFn: (email: string) => backupClient.requestCode(email, locale),
    onSuccess: (_result, email) => recordCodeRequest(email, clock.getTime()),
    meta: { handlesError: true },
  });
}

export function useCodeVerification() {
  const { backupClient, secureStorage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ email, code }: VerifyCodeBody) {
      const token = await backupClient.verifyCode({ email, code });
      await saveAccount(secureStorage, { email, token });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, email);
    },
    meta: { handlesError: true },
  });
}

function subscribeToTimer(listener: () => void): () => void {
  const timer = setInterval(listener, COUNTDOWN_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Reads the clock on every tick, because timers pause while the learner is in the mail app. */
export function useResendDelaySeconds(): number {
  const { clock } = useServices();
  const codeSentAt = useAccountStore((state) => state.codeSentAt);
  return useSyncExternalStore(subscribeToTimer, () =>
    calculateResendDelaySeconds(codeSentAt, clock.getTime()),
  );
}
