import { getSpokenText } from '@wakaba/japanese';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJapaneseVoices, usePronunciation } from '../../hooks/settings/usePronunciation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { NoVoiceBanner } from './NoVoiceBanner';
import { SpeechRateSlider } from './SpeechRateSlider';
import { VoiceOptions } from './VoiceOptions';

/** The play button for `kana`, with the speech rate and the voice. */
export function PronunciationPanel({ kana }: { kana: string }) {
  const { t } = useTranslation();
  const { voices, selectedVoice } = useJapaneseVoices();
  const { speakText } = usePronunciation();
  const voiceSheet = useDisclosure();
  if (voices?.length === 0) return <NoVoiceBanner />;

  const spokenText = getSpokenText(kana);
  const voiceName = selectedVoice?.name ?? t('common.loading');
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 rounded-row bg-background p-2.5">
      <Button
        size="icon"
        icon="volume-high"
        label={t('speech.speakText', { text: kana })}
        onPress={() => speakText(spokenText)}
      />
      <SpeechRateSlider onSlidingComplete={() => speakText(spokenText)} />
      <View className="max-w-[120px]">
        <Chip
          label={voiceName}
          accessibilityLabel={t('speech.currentVoice', { name: voiceName })}
          trailingIcon="chevron-down"
          onPress={voiceSheet.open}
        />
      </View>
      <Sheet {...voiceSheet.props} hasDoneButton title={t('speech.chooseVoice')}>
        <VoiceOptions sampleText={spokenText} />
      </Sheet>
    </View>
  );
}
