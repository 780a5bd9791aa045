import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLessonFilterLabel } from '../../hooks/textbook/useLessonFilterLabel';
import {
  useLastImportedLesson,
  useVolumeStatus,
  useVolumeSummaries,
} from '../../hooks/textbook/useTextbookQueries';
import { useDisclosure, type DisclosureProps } from '../../hooks/useDisclosure';
import { parseLessonId } from '../../models/textbook/textbook';
import { toggleValue } from '../../models/toggle-value';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { QueryFallback } from '../ui/QueryFallback';
import { Divider } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { LessonGrid } from './LessonGrid';

const DEFAULT_VOLUME_ID = 'biaori-elementary-1';

interface LessonFilterSheetProps extends DisclosureProps {
  lessonIds: readonly string[];
  onChange: (lessonIds: string[]) => void;
}

/** Opens on the volume of the selected lessons, or else on the one last imported from. */
export function LessonFilterSheet({ lessonIds, onChange, ...sheetProps }: LessonFilterSheetProps) {
  const { t } = useTranslation();
  const volumes = useVolumeSummaries();
  const selectionLabel = useLessonFilterLabel(lessonIds);
  const lastImportedVolumeId = useLastImportedLesson()?.volumeId;
  const [openedVolumeId, setOpenedVolumeId] = useState<string>();
  const volumeSheet = useDisclosure();

  const filteredVolumeIds = lessonIds.map((lessonId) => parseLessonId(lessonId).volumeId);
  const volumeId =
    [openedVolumeId, ...filteredVolumeIds, lastImportedVolumeId].find((candidateId) =>
      volumes.some(({ id }) => id === candidateId),
    ) ?? DEFAULT_VOLUME_ID;
  const statusQuery = useVolumeStatus(volumeId, sheetProps.isOpen);

  function changeLessons(nextLessonIds: string[]) {
    // Deselecting the last lesson must not switch to another volume.
    setOpenedVolumeId(volumeId);
    onChange(nextLessonIds);
  }

  return (
    <>
      <Sheet {...sheetProps} hasDoneButton title={t('textbook.filter.title')}>
        <ListRow
          icon="library"
          label={t('textbook.filter.volumes')}
          value={volumes.find(({ id }) => id === volumeId)?.wordbookName}
          onPress={volumeSheet.open}
        />
        <Divider />
        <View className="flex-row items-center gap-2 py-1">
          <Text isBold numberOfLines={1} className="flex-1">
            {selectionLabel ?? t('textbook.filter.noFilter')}
          </Text>
          <TextButton
            label={t('textbook.filter.clear')}
            isDisabled={lessonIds.length === 0}
            onPress={() => changeLessons([])}
          />
        </View>
        {statusQuery.data ? (
          <LessonGrid
            volumeId={volumeId}
            existingKeys={statusQuery.data.existingKeys}
            selectedIds={lessonIds}
            onToggle={(lessonId) => changeLessons(toggleValue(lessonIds, lessonId))}
          />
        ) : (
          <QueryFallback query={statusQuery} />
        )}
      </Sheet>
      <OptionSheet
        {...volumeSheet.props}
        title={t('textbook.filter.volumes')}
        options={volumes.map(({ id, wordbookName }) => ({
          value: id,
          label: wordbookName,
          description: filteredVolumeIds.includes(id)
            ? t('textbook.filter.hasSelection')
            : undefined,
        }))}
        value={volumeId}
        onChange={setOpenedVolumeId}
      />
    </>
  );
}
