import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { MAX_ROUND_COUNT, MIN_ROUND_COUNT } from '../../models/practice/practice-setup';
import { IconButton } from '../ui/IconButton';
import { ControlRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { RoundCountDialog } from './RoundCountDialog';

const STEP = 5;

interface RoundCountRowProps {
  value: number;
  onChange: (roundCount: number) => void;
}

/** A stepper whose number can also be typed. */
export function RoundCountRow({ value, onChange }: RoundCountRowProps) {
  const { t } = useTranslation();
  const dialog = useDisclosure();

  return (
    <ControlRow label={t('practice.roundCount.label')}>
      <View className="-mr-2 flex-row items-center">
        <IconButton
          icon="remove-circle-outline"
          iconColor="primary"
          iconSize={28}
          label={t('practice.roundCount.decrease')}
          isDisabled={value === MIN_ROUND_COUNT}
          onPress={() => onChange(Math.max(MIN_ROUND_COUNT, value - STEP))}
        />
        <Pressable
          role="button"
          aria-label={t('practice.roundCount.edit')}
          aria-valuetext={String(value)}
          onPress={dialog.open}
          className="min-h-11 justify-center active:opacity-60"
        >
          <View className="min-w-14 items-center rounded-xl bg-background px-2 py-1">
            <Text isBold size="section">
              {value}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon="add-circle-outline"
          iconColor="primary"
          iconSize={28}
          label={t('practice.roundCount.increase')}
          isDisabled={value === MAX_ROUND_COUNT}
          onPress={() => onChange(Math.min(MAX_ROUND_COUNT, value + STEP))}
        />
        {dialog.props.isOpen && (
          <RoundCountDialog value={value} onChange={onChange} onClose={dialog.close} />
        )}
      </View>
    </ControlRow>
  );
}
