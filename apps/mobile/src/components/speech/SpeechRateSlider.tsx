import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateSettings } from '../../hooks/settings/useUpdateSettings';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '../../models/settings/settings';
import {
  formatSpeechRate,
  normalizeSpeechRate,
  SPEECH_RATE_STEP,
} from '../../models/settings/speech-rate';
import { useSettingsStore } from '../../stores/settings-store';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../ui/Text';

/** Changes the speech rate setting. `onSlidingComplete` runs once the new rate applies. */
export function SpeechRateSlider({ onSlidingComplete }: { onSlidingComplete: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const speechRate = useSettingsStore((settings) => settings.speechRate);
  const updateSettings = useUpdateSettings();

  function changeRate(rate: number) {
    updateSettings({ speechRate: normalizeSpeechRate(rate) });
  }

  // Screen readers get the outer view, because they read the native slider's 1.0× as "50%".
  return (
    <View
      accessible
      // On iOS, `role="slider"` does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={t('speech.rate')}
      aria-valuetext={formatSpeechRate(speechRate)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        changeRate(speechRate + (actionName === 'increment' ? SPEECH_RATE_STEP : -SPEECH_RATE_STEP))
      }
      className="flex-1 flex-row items-center gap-1.5"
    >
      <View aria-hidden className="flex-1">
        <Slider
          testID="speech-rate"
          tapToSeek
          minimumValue={MIN_SPEECH_RATE}
          maximumValue={MAX_SPEECH_RATE}
          step={SPEECH_RATE_STEP}
          value={speechRate}
          onValueChange={changeRate}
          onSlidingComplete={() => onSlidingComplete()}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.inactive}
          thumbTintColor={colors.primary}
          style={{ height: 44 }}
        />
      </View>
      <Text isBold size="caption" style={{ fontVariant: ['tabular-nums'] }}>
        {formatSpeechRate(speechRate)}
      </Text>
    </View>
  );
}
