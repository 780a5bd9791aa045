import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBackupLabels } from '../../hooks/backup/useBackupLabels';
import type { BackupSummary } from '../../models/backup/backup';
import { SHADOWS } from '../../theme/theme';
import { Text } from '../ui/Text';

/** `children` are the buttons at the right end. */
export function BackupRow({ backup, children }: { backup: BackupSummary; children: ReactNode }) {
  const { label, description } = useBackupLabels().formatRow(backup);
  return (
    <View
      testID="backup-row"
      className="flex-row items-center gap-2 rounded-row bg-surface px-4 py-3.5"
      style={SHADOWS.card}
    >
      <View accessible className="flex-1">
        <Text isBold>{label}</Text>
        <Text size="caption" color="muted">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}
