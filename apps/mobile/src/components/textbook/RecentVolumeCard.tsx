import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTextbookLabels } from '../../hooks/textbook/useTextbookLabels';
import { useLastImportedLesson, useVolumeSummaries } from '../../hooks/textbook/useTextbookQueries';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { VolumeCover } from './VolumeCover';

/** Links to the volume last imported from. Renders nothing before the first import. */
export function RecentVolumeCard({ onPress }: { onPress: (volumeId: string) => void }) {
  const { t } = useTranslation();
  const { describeLessons } = useTextbookLabels();
  const lastLesson = useLastImportedLesson();
  const volume = useVolumeSummaries().find(({ id }) => id === lastLesson?.volumeId);
  if (!lastLesson || !volume) return null;

  const description = t('textbook.lastImport', {
    name: describeLessons(volume, [lastLesson.lessonNo]),
  });
  return (
    <Card gradient="cool" padding="none">
      <Pressable
        role="button"
        aria-label={[t('textbook.resume'), volume.wordbookName, description].join('，')}
        onPress={() => onPress(volume.id)}
        className="flex-row items-center gap-1 p-4 active:opacity-60"
      >
        <VolumeCover volume={volume} width={45} />
        <View className="ml-2 flex-1">
          <Text isBold size="section">
            {volume.wordbookName}
          </Text>
          <Text size="caption" color="muted">
            {description}
          </Text>
        </View>
        <Text isBold color="primary-subtle-foreground">
          {t('textbook.resume')}
        </Text>
        <Icon name="chevron-forward" size={16} color="primary-subtle-foreground" />
      </Pressable>
    </Card>
  );
}
