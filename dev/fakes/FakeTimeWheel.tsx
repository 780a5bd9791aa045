import { IconButton } from '@wakaba/mobile/src/components/ui/IconButton';
import { Text } from '@wakaba/mobile/src/components/ui/Text';
import { formatTimeOfDay, parseTimeOfDay } from '@wakaba/mobile/src/models/reminder/time-of-day';
import type { TimeWheelProps } from '@wakaba/mobile/src/platform/time-picker';
import { useTheme } from '@wakaba/mobile/src/theme/ThemeProvider';
import { TextInput, View } from 'react-native';

interface NumberStepperProps {
  label: string;
  value: number;
  modulus: number;
  onChange: (value: number) => void;
}

function NumberStepper({ label, value, modulus, onChange }: NumberStepperProps) {
  const { colors } = useTheme();

  function applyText(text: string) {
    const typedValue = Number(text.replace(/\D/g, '').slice(-2));
    onChange(typedValue < modulus ? typedValue : typedValue % 10);
  }

  return (
    <View style={{ alignItems: 'center' }}>
      <IconButton
        icon="chevron-up"
        label={`${label} +1`}
        onPress={() => onChange((value + 1) % modulus)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        value={String(value).padStart(2, '0')}
        onChangeText={applyText}
        style={{
          width: 88,
          height: 64,
          borderRadius: 16,
          fontSize: 36,
          textAlign: 'center',
          color: colors.foreground,
          backgroundColor: colors.background,
        }}
      />
      <IconButton
        icon="chevron-down"
        label={`${label} -1`}
        onPress={() => onChange((value + modulus - 1) % modulus)}
      />
    </View>
  );
}

/** Stands in for the iOS wheel, which renders nothing in a browser or in Jest. */
export function FakeTimeWheel({ time, onChange }: TimeWheelProps) {
  const { hour, minute } = parseTimeOfDay(time);
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: 12 }}>
      <NumberStepper
        label="时"
        value={hour}
        modulus={24}
        onChange={(nextHour) => onChange(formatTimeOfDay(nextHour, minute))}
      />
      <Text size="display">:</Text>
      <NumberStepper
        label="分"
        value={minute}
        modulus={60}
        onChange={(nextMinute) => onChange(formatTimeOfDay(hour, nextMinute))}
      />
    </View>
  );
}
