import { zodResolver } from '@hookform/resolvers/zod';
import { requestCodeBodySchema } from '@wakaba/contracts';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFailureMessage } from '../../hooks/backup/useFailureMessage';
import { useCodeRequest, useResendDelaySeconds } from '../../hooks/backup/useSignIn';
import { setSignInStep, useAccountStore } from '../../stores/account-store';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { SignInLayout } from './SignInLayout';

export function EmailStep() {
  const { t } = useTranslation();
  const previousEmail = useAccountStore((state) => state.email);
  const resendDelaySeconds = useResendDelaySeconds();
  const request = useCodeRequest();
  const failureMessage = useFailureMessage(request.error);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestCodeBodySchema),
    defaultValues: { email: previousEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const submitForm = handleSubmit(({ email }) => {
    if (request.isPending) return;
    // The server would refuse a second code this early, and the first one is still valid.
    if (email === previousEmail && resendDelaySeconds > 0) setSignInStep('code');
    else request.mutate(email);
  });

  return (
    <SignInLayout
      icon="cloud-upload"
      title={t('backup.signIn.title')}
      message={t('backup.signIn.message')}
      footer={
        <Button
          label={t('backup.signIn.requestCode')}
          isLoading={request.isPending}
          onPress={submitForm}
        />
      }
    >
      <TextField
        label={t('backup.signIn.email')}
        placeholder={t('backup.signIn.emailPlaceholder')}
        defaultValue={previousEmail}
        error={fieldState.invalid ? t('backup.signIn.emailInvalid') : failureMessage}
        inputMode="email"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <Text size="caption" color="muted">
        {t('backup.signIn.privacy')}
      </Text>
    </SignInLayout>
  );
}
