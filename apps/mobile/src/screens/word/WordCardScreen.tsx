import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ImageCanvas } from '../../components/image-export/ImageCanvas';
import { ImagePreview } from '../../components/image-export/ImagePreview';
import { PhotoPermissionBanner } from '../../components/image-export/PhotoPermissionBanner';
import { WordCard } from '../../components/image-export/WordCard';
import { RecordFallbackScreen } from '../../components/layouts/RecordFallbackScreen';
import { StackScreen } from '../../components/layouts/StackScreen';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useImageCapture } from '../../hooks/image-export/useImageCapture';
import { useImageExport } from '../../hooks/image-export/useImageExport';
import { useWord } from '../../hooks/word/useWordQueries';
import { IMAGE_SIZE } from '../../models/image-export/image-size';
import type { StackScreenProps } from '../../models/navigation';
import { getWrittenForm, type Word } from '../../models/word/word';

function WordCardExport({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { canvasRef, capture } = useImageCapture(JSON.stringify(word));
  const imageExport = useImageExport(capture.uri);

  const footer = (
    <>
      <PhotoPermissionBanner imageExport={imageExport} />
      <Button
        icon="download-outline"
        label={t('imageExport.wordCard.save')}
        isDisabled={imageExport.isDisabled}
        onPress={imageExport.saveImage}
      />
      <Button
        variant="secondary"
        icon="share-social-outline"
        label={t('imageExport.wordCard.share')}
        isDisabled={imageExport.isDisabled}
        onPress={imageExport.shareImage}
      />
    </>
  );

  return (
    <>
      <ImageCanvas ref={canvasRef}>
        <WordCard word={word} />
      </ImageCanvas>
      <StackScreen
        title={t('imageExport.wordCard.title')}
        leadingAction="close"
        isScrollable={false}
        footer={footer}
      >
        <ScrollView contentContainerClassName="grow justify-center gap-4 px-4 py-2">
          <ImagePreview
            capture={capture}
            label={t('imageExport.wordCard.preview', { headword: getWrittenForm(word) })}
            reservedHeight={imageExport.isPermissionDenied ? 330 : 260}
          />
          <Text size="caption" color="muted" className="text-center">
            {t('imageExport.wordCard.size', { size: `${IMAGE_SIZE.width} × ${IMAGE_SIZE.height}` })}
          </Text>
        </ScrollView>
      </StackScreen>
    </>
  );
}

export function WordCardScreen({ route }: StackScreenProps<'WordCard'>) {
  const { t } = useTranslation();
  const wordQuery = useWord(route.params.wordId);
  if (!wordQuery.data) {
    return <RecordFallbackScreen deletedTitle={t('word.deleted')} query={wordQuery} />;
  }
  return <WordCardExport word={wordQuery.data} />;
}
