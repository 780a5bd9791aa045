import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../stores/toast-store';
import { useHaptics } from '../useHaptics';
import { useServices } from '../useServices';

/** Saves or shares the image at `uri`, which is undefined while it is being captured. */
export function useImageExport(uri: string | undefined) {
  const { t } = useTranslation();
  const { photoLibrary, sharing, system } = useServices();
  const playHaptic = useHaptics();

  const saveMutation = useMutation({
    async mutationFn(imageUri: string) {
      if (!(await photoLibrary.requestAddPermission())) return 'denied';
      await photoLibrary.saveImage(imageUri);
      playHaptic('success');
      showToast({ message: t('imageExport.saved') });
      return 'saved';
    },
    meta: { errorMessage: t('imageExport.saveFailed') },
  });
  const shareMutation = useMutation({
    mutationFn: (imageUri: string) => sharing.shareFile(imageUri, 'png'),
    meta: { errorMessage: t('imageExport.shareFailed') },
  });

  return {
    isDisabled: uri === undefined || saveMutation.isPending || shareMutation.isPending,
    isPermissionDenied: saveMutation.data === 'denied',
    saveImage() {
      if (uri) saveMutation.mutate(uri);
    },
    shareImage() {
      if (uri) shareMutation.mutate(uri);
    },
    /** Also clears `isPermissionDenied`, because the next save checks the permission again. */
    openPermissionSettings() {
      saveMutation.reset();
      void system.openAppSettings();
    },
  };
}

export type ImageExport = ReturnType<typeof useImageExport>;
