import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ImageCanvas } from '../../components/image-export/ImageCanvas';
import { ImagePreview } from '../../components/image-export/ImagePreview';
import { PhotoPermissionBanner } from '../../components/image-export/PhotoPermissionBanner';
import { StackScreen } from '../../components/layouts/StackScreen';
import { ShareActionTile } from '../../components/settings/ShareActionTile';
import { SharePoster } from '../../components/settings/SharePoster';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ControlRow } from '../../components/ui/ListRow';
import { Switch } from '../../components/ui/Switch';
import { useImageCapture } from '../../hooks/image-export/useImageCapture';
import { useImageExport } from '../../hooks/image-export/useImageExport';
import { useLearningProgress } from '../../hooks/settings/useLearningProgress';
import { useStoreLink } from '../../hooks/settings/useStoreLink';

export function ShareAppScreen() {
  const { t } = useTranslation();
  const { storeUrl, shareLink, copyLink } = useStoreLink();
  const { data: progress, isError, refetch } = useLearningProgress();
  const [isProgressShown, setIsProgressShown] = useState(false);
  const posterProps = { storeUrl, progress: isProgressShown ? progress : undefined };
  const { canvasRef, capture } = useImageCapture(JSON.stringify(posterProps));
  const imageExport = useImageExport(capture.uri);

  const footer = (
    <>
      <PhotoPermissionBanner imageExport={imageExport} />
      <Button icon="share-social" label={t('settings.share.shareLink')} onPress={shareLink} />
    </>
  );

  return (
    <>
      <ImageCanvas ref={canvasRef}>
        <SharePoster {...posterProps} />
      </ImageCanvas>
      <StackScreen title={t('settings.share.title')} footer={footer}>
        <ImagePreview
          capture={capture}
          label={t('settings.share.poster')}
          reservedHeight={imageExport.isPermissionDenied ? 416 : 346}
        />
        {isError ? (
          <Banner
            tone="error"
            message={t('settings.share.progressFailed')}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        ) : (
          <Card padding="rows">
            <ControlRow
              label={t('settings.share.showProgress')}
              description={
                progress
                  ? t('settings.share.progressSummary', { ...progress })
                  : t('common.loading')
              }
            >
              <Switch
                label={t('settings.share.showProgress')}
                isOn={isProgressShown}
                onChange={setIsProgressShown}
              />
            </ControlRow>
          </Card>
        )}
        <View className="flex-row gap-2.5">
          <ShareActionTile
            icon="image"
            accent="blue"
            label={t('settings.share.sharePoster')}
            isDisabled={imageExport.isDisabled}
            onPress={imageExport.shareImage}
          />
          <ShareActionTile
            icon="download"
            accent="green"
            label={t('settings.share.savePoster')}
            isDisabled={imageExport.isDisabled}
            onPress={imageExport.saveImage}
          />
          <ShareActionTile
            icon="link"
            accent="violet"
            label={t('settings.share.copyLink')}
            onPress={copyLink}
          />
        </View>
      </StackScreen>
    </>
  );
}
