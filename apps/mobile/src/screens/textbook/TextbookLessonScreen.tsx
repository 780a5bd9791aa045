import { FlashList } from '@shopify/flash-list';

import { StackScreen } from '../../components/layouts/StackScreen';
import { LessonHeader } from '../../components/textbook/LessonHeader';
import { TextbookImportBar } from '../../components/textbook/TextbookImportBar';
import { TextbookWordRow } from '../../components/textbook/TextbookWordRow';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useTextbookLabels } from '../../hooks/textbook/useTextbookLabels';
import { useTextbookVolume, useVolumeStatus } from '../../hooks/textbook/useTextbookQueries';
import type { StackScreenProps } from '../../models/navigation';
import { getLesson } from '../../models/textbook/textbook';

export function TextbookLessonScreen({ route }: StackScreenProps<'TextbookLesson'>) {
  const { volumeId, lessonId } = route.params;
  const { describeLessons } = useTextbookLabels();
  const volume = useTextbookVolume(volumeId);
  const lesson = getLesson(volume, lessonId);
  const statusQuery = useVolumeStatus(volumeId);
  const status = statusQuery.data;

  return (
    <StackScreen
      title={describeLessons(volume, [lesson.lessonNo])}
      isScrollable={!status}
      footerVariant="raised"
      footer={status && <TextbookImportBar volume={volume} status={status} />}
    >
      {status ? (
        <>
          <LessonHeader volume={volume} lesson={lesson} />
          <FlashList
            data={lesson.words}
            keyExtractor={(word) => word.id}
            renderItem={({ item: word }) => (
              <TextbookWordRow
                word={word}
                isInLibrary={status.existingKeys.has(word.duplicateKey)}
              />
            )}
          />
        </>
      ) : (
        <QueryFallback query={statusQuery} />
      )}
    </StackScreen>
  );
}
