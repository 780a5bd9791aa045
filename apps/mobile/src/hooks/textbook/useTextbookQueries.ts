import { useMemo } from 'react';

import { findLastImportedLesson, getVolumeStatus } from '../../services/textbook/imported-volumes';
import { listSeries, listVolumes, loadVolume } from '../../services/textbook/textbooks';
import { useLocale } from '../../stores/settings-store';
import { useLibraryQuery } from '../useLibrary';

export function useTextbookSeries() {
  return listSeries(useLocale());
}

export function useVolumeSummaries() {
  return listVolumes(useLocale());
}

export function useTextbookVolume(volumeId: string) {
  const locale = useLocale();
  return useMemo(() => loadVolume(volumeId, locale), [volumeId, locale]);
}

export function useVolumeStatus(volumeId: string, isEnabled = true) {
  return useLibraryQuery(
    ['volumeStatus', volumeId],
    (library) => getVolumeStatus(library, volumeId),
    { enabled: isEnabled },
  );
}

export function useLastImportedLesson() {
  return useLibraryQuery(['lastImportedLesson'], findLastImportedLesson).data;
}
