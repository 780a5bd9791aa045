import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/layouts/StackScreen';
import { LessonRow } from '../../components/textbook/LessonRow';
import { TextbookImportBar } from '../../components/textbook/TextbookImportBar';
import { VolumeHeader } from '../../components/textbook/VolumeHeader';
import { Card } from '../../components/ui/Card';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { RowGroup } from '../../components/ui/RowGroup';
import { useTextbookVolume, useVolumeStatus } from '../../hooks/textbook/useTextbookQueries';
import type { StackScreenProps } from '../../models/navigation';
import { resetTextbookSelection } from '../../stores/textbook-selection-store';

export function TextbookVolumeScreen({ route }: StackScreenProps<'TextbookVolume'>) {
  const { t } = useTranslation();
  const { volumeId } = route.params;
  const volume = useTextbookVolume(volumeId);
  const statusQuery = useVolumeStatus(volumeId);
  const status = statusQuery.data;

  useEffect(() => () => resetTextbookSelection(), [volumeId]);

  return (
    <StackScreen
      title={t('textbook.title')}
      footerVariant="raised"
      footer={status && <TextbookImportBar volume={volume} status={status} />}
    >
      {status ? (
        <>
          <VolumeHeader volume={volume} status={status} />
          <Card padding="rows">
            <RowGroup>
              {volume.lessons.map((lesson) => (
                <LessonRow
                  key={lesson.id}
                  volume={volume}
                  lesson={lesson}
                  existingKeys={status.existingKeys}
                />
              ))}
            </RowGroup>
          </Card>
        </>
      ) : (
        <QueryFallback query={statusQuery} />
      )}
    </StackScreen>
  );
}
