import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ImageCapture } from '../../hooks/image-export/useImageCapture';
import { IMAGE_SIZE } from '../../models/image-export/image-size';
import { SHADOWS } from '../../theme/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/QueryFallback';

const ASPECT_RATIO = IMAGE_SIZE.width / IMAGE_SIZE.height;
const SCREEN_MARGIN = 16;
const MIN_HEIGHT = 200;

interface ImagePreviewProps {
  capture: ImageCapture;
  /** Read by screen readers. */
  label: string;
  /** The height in points that the rest of the screen needs. The preview fills what remains. */
  reservedHeight: number;
}

/** Shows the captured file itself, so that the preview is what gets saved. */
export function ImagePreview({ capture, label, reservedHeight }: ImagePreviewProps) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = windowSize.height - insets.top - insets.bottom - reservedHeight;
  const width = Math.min(
    windowSize.width - 2 * SCREEN_MARGIN,
    Math.max(availableHeight, MIN_HEIGHT) * ASPECT_RATIO,
  );

  if (capture.isError) {
    return (
      <Card>
        <EmptyState
          icon="image"
          accent="rose"
          title={t('imageExport.captureFailedTitle')}
          message={t('imageExport.captureFailedMessage')}
        >
          <Button label={t('common.retry')} onPress={capture.retryCapture} />
        </EmptyState>
      </Card>
    );
  }

  return (
    <View
      className="justify-center self-center overflow-hidden rounded-row bg-surface"
      style={[SHADOWS.floating, { width, height: width / ASPECT_RATIO }]}
    >
      {capture.previewUri === undefined ? (
        <LoadingState />
      ) : (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri: capture.previewUri }}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
