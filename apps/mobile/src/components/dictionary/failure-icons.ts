import type { DictionaryFailure } from '../../models/dictionary/dictionary';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

export const FAILURE_ICONS: Record<DictionaryFailure, { icon: IconName; accent: Accent }> = {
  offline: { icon: 'cloud-offline', accent: 'amber' },
  unreachable: { icon: 'cloud-offline', accent: 'amber' },
  timeout: { icon: 'time', accent: 'amber' },
  serverError: { icon: 'alert-circle', accent: 'rose' },
};
