import { useTranslation } from 'react-i18next';

import { showToast } from '../../stores/toast-store';
import { useServices } from '../useServices';

/** Returns a function that copies `text` and reports the result in a toast. */
export function useCopyText(): (text: string, successMessage: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  return async function copyText(text, successMessage) {
    try {
      await clipboard.copyText(text);
      showToast({ message: successMessage });
    } catch {
      showToast({ tone: 'error', message: t('settings.copyFailed') });
    }
  };
}
