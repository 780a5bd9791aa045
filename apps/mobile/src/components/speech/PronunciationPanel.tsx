import { getSpokenText } from '@wakaba/japanese';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJapaneseVoices, usePronunciation } from '../../hooks/settings/usePronunciation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { NoVoiceBanner } from './NoVoiceBanner';
import { SpeechRateSlider } from './SpeechRateSlider';
import { VoiceOptions } from './VoiceOptions';

/** On a narrow screen the voice's name would leave the slider too short to drag. */
function VoiceButton({ name, onPress }: { name: string; onPress: () => void }) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const label = t('speech.currentVoice', { name });
  if (isNarrowScreen) {
    return <IconButton variant="surface" icon="people-outline" label={label} onPress={onPress} />;
  }
  return (
    <View className="max-w-[104px]">
      <Chip label={name} accessibilityLabel={label} trailingIcon="chevron-down" onPress={onPress} />
    </View>
  );
}

/** The play button for `kana`, with the speech rate and the voice. */
export function PronunciationPanel({ kana }: { kana: string }) {
  const { t } = useTranslation();
  const { voices, selectedVoice } = useJapaneseVoices();
  const { speakText } = usePronunciation();
  const voiceSheet = useDisclosure();
  if (voices?.length === 0) return <NoVoiceBanner />;

  const spokenText = getSpokenText(kana);
  return (
    <View className="flex-row items-center gap-2 rounded-row bg-background p-2.5">
      <Button
        size="icon"
        icon="volume-high"
        label={t('speech.speakText', { text: kana })}
        onPress={() => speakText(spokenText)}
      />
      <SpeechRateSlider onSlidingComplete={() => speakText(spokenText)} />
      <VoiceButton name={selectedVoice?.name ?? t('common.loading')} onPress={voiceSheet.open} />
      <Sheet {...voiceSheet.props} hasDoneButton title={t('speech.chooseVoice')}>
        <VoiceOptions sampleText={spokenText} />
      </Sheet>
    </View>
  );
}
