import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PracticeRun } from '../../models/practice/practice-run';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function SessionHeader({ run, onExit }: { run: PracticeRun; onExit: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3.5">
      <IconButton
        variant="practice"
        icon="close"
        label={t('practice.exit.label')}
        onPress={onExit}
      />
      <View className="flex-1">
        <ProgressBar
          label={t('practice.session.progress')}
          ratio={run.round.number / run.roundCount}
          trackColor="practice-control"
        />
      </View>
      <Text isBold size="section" style={{ fontVariant: ['tabular-nums'] }}>
        {`${run.round.number}/${run.roundCount}`}
      </Text>
    </View>
  );
}
