import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useDateFormat } from '../../hooks/useDateFormat';
import { isPartialSession, type SessionRecord } from '../../models/statistics/practice-history';
import { PRACTICE_MODE_ICONS } from '../practice/practice-mode-icons';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { RowLabel } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function SessionRow({ session }: { session: SessionRecord }) {
  const { id, mode, answeredCount, correctCount, startedAt } = session;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const modeName = t(`practice.modes.${mode}`);
  const startTime = useDateFormat().formatDateTime(startedAt);
  const score = t('statistics.history.score', { answeredCount, correctCount });
  const partialLabel = isPartialSession(session) ? t('statistics.history.partial') : null;

  return (
    <Pressable
      role="button"
      testID="session-row"
      aria-label={[modeName, startTime, score, partialLabel].filter(Boolean).join('，')}
      onPress={() => navigation.navigate('PracticeAnswers', { sessionId: id })}
      className="flex-row items-center gap-2 py-1.5 active:opacity-60"
    >
      <RowLabel {...PRACTICE_MODE_ICONS[mode]} label={modeName} description={startTime} />
      <View className="items-end">
        <Text isBold>{`${correctCount}/${answeredCount}`}</Text>
        {partialLabel !== null && <Badge label={partialLabel} />}
      </View>
      <Icon name="chevron-forward" size={16} />
    </Pressable>
  );
}
