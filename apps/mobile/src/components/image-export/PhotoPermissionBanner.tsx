import { useTranslation } from 'react-i18next';

import type { ImageExport } from '../../hooks/image-export/useImageExport';
import { Banner } from '../ui/Banner';

export function PhotoPermissionBanner({ imageExport }: { imageExport: ImageExport }) {
  const { t } = useTranslation();
  if (!imageExport.isPermissionDenied) return null;
  return (
    <Banner
      tone="warning"
      message={t('imageExport.permissionDenied')}
      action={{ label: t('common.openSettings'), onPress: imageExport.openPermissionSettings }}
    />
  );
}
