import { buildDuplicateKey } from '@wakaba/japanese';

import { parseLessonId } from '../../models/textbook/textbook';
import { loadVolumeAsset } from './volume-assets';

/** Lists the distinct duplicate keys of the lessons' words. An unknown lesson has none. */
export function listLessonDuplicateKeys(lessonIds: readonly string[]): string[] {
  const lessonIdSet = new Set(lessonIds);
  const volumeIds = new Set(lessonIds.map((lessonId) => parseLessonId(lessonId).volumeId));
  const words = [...volumeIds]
    .flatMap((volumeId) => loadVolumeAsset(volumeId).words)
    .filter((word) => lessonIdSet.has(word.lessonId));
  return [...new Set(words.map(buildDuplicateKey))];
}
