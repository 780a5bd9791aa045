import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  calculateOverallRatio,
  isTransferPhase,
  type BackupProgress,
} from '../../models/backup/backup';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface BackupProgressPanelProps {
  progress: BackupProgress;
  onCancel: () => void;
}

export function BackupProgressPanel({ progress, onCancel }: BackupProgressPanelProps) {
  const { t } = useTranslation();
  const label = t(`backup.phases.${progress.phase}`);
  const ratio = calculateOverallRatio(progress);
  return (
    <View className="px-1 pb-1">
      <View className="min-h-11 flex-row items-center gap-2">
        <Text isBold aria-live="polite">
          {label}
        </Text>
        <Text color="muted" className="flex-1">
          {t('backup.percentage', { count: Math.round(ratio * 100) })}
        </Text>
        {isTransferPhase(progress.phase) && (
          <TextButton label={t('common.cancel')} onPress={onCancel} />
        )}
      </View>
      <ProgressBar label={label} ratio={ratio} />
    </View>
  );
}
