/* eslint @typescript-eslint/no-require-imports: ["error", { allow: ["\\.json$"] }] -- a static import parses every volume at startup */
import type { Headword } from '@wakaba/japanese';

interface VolumeAsset {
  lessons: { id: string; lessonNo: number; title: string; titleTraditional: string }[];
  words: (Headword & {
    id: string;
    lessonId: string;
    meaning: string;
    meaningTraditional: string;
  })[];
}

/** Metro bundles every file and evaluates each on its first `require`, not at startup. */
const VOLUME_LOADERS: Record<string, () => VolumeAsset> = {
  'biaori-elementary-1': () => require('../../../assets/textbooks/biaori-elementary-1.json'),
  'biaori-elementary-2': () => require('../../../assets/textbooks/biaori-elementary-2.json'),
  'biaori-intermediate-1': () => require('../../../assets/textbooks/biaori-intermediate-1.json'),
  'biaori-intermediate-2': () => require('../../../assets/textbooks/biaori-intermediate-2.json'),
  'minna-elementary-1': () => require('../../../assets/textbooks/minna-elementary-1.json'),
  'minna-elementary-2': () => require('../../../assets/textbooks/minna-elementary-2.json'),
  'xinbian-1': () => require('../../../assets/textbooks/xinbian-1.json'),
  'jlpt-n5': () => require('../../../assets/textbooks/jlpt-n5.json'),
  'jlpt-n4': () => require('../../../assets/textbooks/jlpt-n4.json'),
  'jlpt-n3': () => require('../../../assets/textbooks/jlpt-n3.json'),
  'jlpt-n2': () => require('../../../assets/textbooks/jlpt-n2.json'),
  'jlpt-n1': () => require('../../../assets/textbooks/jlpt-n1.json'),
};

/** An unknown `volumeId` has no lessons, because a stored filter can outlive its volume. */
export function loadVolumeAsset(volumeId: string): VolumeAsset {
  return VOLUME_LOADERS[volumeId]?.() ?? { lessons: [], words: [] };
}
