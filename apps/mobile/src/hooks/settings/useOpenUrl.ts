import { useTranslation } from 'react-i18next';

import { showToast } from '../../stores/toast-store';
import { useServices } from '../useServices';

/** Returns a function that opens `url` in the browser, or shows it where that fails. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { system } = useServices();

  return function openUrl(url) {
    system
      .openUrl(url)
      .catch(() => showToast({ tone: 'error', message: t('settings.about.linkFailed', { url }) }));
  };
}
