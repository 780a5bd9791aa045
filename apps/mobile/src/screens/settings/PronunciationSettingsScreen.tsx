import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackScreen } from '../../components/layouts/StackScreen';
import { NoVoiceBanner } from '../../components/speech/NoVoiceBanner';
import { SpeechRateSlider } from '../../components/speech/SpeechRateSlider';
import { VoiceOptions } from '../../components/speech/VoiceOptions';
import { Button } from '../../components/ui/Button';
import { Card, CardTitle } from '../../components/ui/Card';
import { JapaneseText } from '../../components/ui/JapaneseText';
import { LoadingState } from '../../components/ui/QueryFallback';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useJapaneseVoices, usePronunciation } from '../../hooks/settings/usePronunciation';
import { useUpdateSettings } from '../../hooks/settings/useUpdateSettings';
import { useSettingsStore } from '../../stores/settings-store';

const SAMPLE_SENTENCE = '一緒に日本語を勉強しましょう。';

export function PronunciationSettingsScreen() {
  const { t } = useTranslation();
  const { voices, selectedVoice } = useJapaneseVoices();
  const { speakText } = usePronunciation();
  const speechRate = useSettingsStore((settings) => settings.speechRate);
  const updateSettings = useUpdateSettings();

  function speakSample() {
    void speakText(SAMPLE_SENTENCE);
  }

  return (
    <StackScreen title={t('speech.settings.title')}>
      {voices?.length === 0 && <NoVoiceBanner />}
      <Card gradient="cool" className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <JapaneseText size="section">{SAMPLE_SENTENCE}</JapaneseText>
          <Text size="caption" color="muted">
            {t('speech.settings.sampleMeaning')}
          </Text>
        </View>
        <Button
          size="icon"
          icon="volume-high"
          label={t('speech.settings.sample')}
          onPress={speakSample}
        />
      </Card>
      <Card>
        <CardTitle title={t('speech.rate')}>
          <TextButton
            label={t('speech.settings.resetRate')}
            isDisabled={speechRate === 1}
            onPress={() => updateSettings({ speechRate: 1 })}
          />
        </CardTitle>
        <View className="flex-row">
          <SpeechRateSlider onSlidingComplete={speakSample} />
        </View>
      </Card>
      {!voices && <LoadingState />}
      {selectedVoice && (
        <Card padding="none" className="px-4 pb-1 pt-4">
          <CardTitle title={t('speech.voice')} />
          <VoiceOptions sampleText={SAMPLE_SENTENCE} />
        </Card>
      )}
      <Text size="caption" color="muted" className="px-4">
        {t('speech.settings.scope')}
      </Text>
    </StackScreen>
  );
}
