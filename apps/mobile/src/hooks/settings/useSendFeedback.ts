import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../stores/dialog-store';
import { useServices } from '../useServices';
import { useCopyText } from './useCopyText';

/** Returns a function that opens the mail composer, or offers the address where that fails. */
export function useSendFeedback(): () => void {
  const { t } = useTranslation();
  const { config, mail, system } = useServices();
  const copyText = useCopyText();

  async function offerAddress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.feedback.unavailableTitle'),
      message: t('settings.feedback.unavailableMessage', { address: config.feedbackEmail }),
      confirmLabel: t('settings.feedback.copyAddress'),
    });
    if (isConfirmed) await copyText(config.feedbackEmail, t('settings.feedback.addressCopied'));
  }

  async function composeFeedback(): Promise<void> {
    if (!(await mail.canComposeMail())) return offerAddress();
    await mail.composeMail({
      recipient: config.feedbackEmail,
      subject: t('settings.feedback.subject'),
      body: t('settings.feedback.body', {
        appVersion: config.appVersion,
        systemDescription: system.getDescription(),
      }),
    });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: composeFeedback,
    onError: offerAddress,
    meta: { handlesError: true },
  });

  return function sendFeedback() {
    // iOS rejects a second composer while the first is open, as after a double tap.
    if (!isPending) mutate();
  };
}
