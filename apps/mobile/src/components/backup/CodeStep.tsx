import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@wakaba/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFailureMessage } from '../../hooks/backup/useFailureMessage';
import {
  useCodeRequest,
  useCodeVerification,
  useResendDelaySeconds,
} from '../../hooks/backup/useSignIn';
import { isCodeRejection } from '../../services/backup/backup-failure';
import { setSignInStep, useAccountStore } from '../../stores/account-store';
import { showToast } from '../../stores/toast-store';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { CodeField } from './CodeField';
import { SignInLayout } from './SignInLayout';

export function CodeStep() {
  const { t } = useTranslation();
  const email = useAccountStore((state) => state.email);
  const [code, setCode] = useState('');
  const resendDelaySeconds = useResendDelaySeconds();
  const request = useCodeRequest();
  const verification = useCodeVerification();
  const failureMessage = useFailureMessage(verification.error ?? request.error);

  function submitCode(completeCode: string) {
    verification.mutate(
      { email, code: completeCode },
      { onError: (error) => isCodeRejection(error) && setCode('') },
    );
  }

  function changeCode(nextCode: string) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode() {
    setCode('');
    verification.reset();
    request.mutate(email, { onSuccess: () => showToast({ message: t('backup.signIn.resent') }) });
  }

  return (
    <SignInLayout
      icon="mail-unread"
      title={t('backup.signIn.codeTitle')}
      message={t('backup.signIn.codeMessage', { email })}
      footer={
        <Button
          label={t('backup.signIn.submit')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeField code={code} error={failureMessage} onChange={changeCode} />
      <Text size="caption" color="muted">
        {t('backup.signIn.codeHint', { count: SIGN_IN_CODE_LIFETIME_MINUTES })}
      </Text>
      <View className="-mx-1 -my-2 flex-row flex-wrap justify-between">
        <TextButton label={t('backup.signIn.changeEmail')} onPress={() => setSignInStep('email')} />
        <TextButton
          label={
            resendDelaySeconds > 0
              ? t('backup.signIn.resendCountdown', { count: resendDelaySeconds })
              : t('backup.signIn.resend')
          }
          isDisabled={resendDelaySeconds > 0 || request.isPending}
          onPress={resendCode}
        />
      </View>
    </SignInLayout>
  );
}
