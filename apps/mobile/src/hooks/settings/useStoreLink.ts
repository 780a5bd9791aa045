import { useTranslation } from 'react-i18next';

import { showToast } from '../../stores/toast-store';
import { useServices } from '../useServices';
import { useCopyText } from './useCopyText';

export function useStoreLink() {
  const { t } = useTranslation();
  const { config, sharing } = useServices();
  const copyText = useCopyText();

  async function shareLink(): Promise<void> {
    try {
      await sharing.shareLink(t('settings.share.message'), config.storeUrl);
    } catch {
      showToast({ tone: 'error', message: t('imageExport.shareFailed') });
    }
  }

  return {
    storeUrl: config.storeUrl,
    shareLink,
    copyLink: () => copyText(config.storeUrl, t('settings.share.linkCopied')),
  };
}
