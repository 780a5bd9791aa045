import type { PracticeMode } from '../../models/practice/practice-session';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

export const PRACTICE_MODE_ICONS: Record<PracticeMode, { icon: IconName; accent: Accent }> = {
  A: { icon: 'sync', accent: 'blue' },
  B_zhToKana: { icon: 'grid', accent: 'teal' },
  B_kanaToZh: { icon: 'grid', accent: 'teal' },
  C: { icon: 'pencil', accent: 'violet' },
};
