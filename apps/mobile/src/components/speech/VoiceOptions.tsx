import { useTranslation } from 'react-i18next';

import { useJapaneseVoices, usePronunciation } from '../../hooks/settings/usePronunciation';
import { useUpdateSettings } from '../../hooks/settings/useUpdateSettings';
import { getVoiceKind } from '../../models/settings/voice';
import { ListRow } from '../ui/ListRow';
import { OptionRow } from '../ui/OptionRow';
import { RowGroup } from '../ui/RowGroup';

/** The installed Japanese voices. Choosing one changes the setting and speaks `sampleText`. */
export function VoiceOptions({ sampleText }: { sampleText: string }) {
  const { t } = useTranslation();
  const { voices, selectedVoice } = useJapaneseVoices();
  const { speakText, explainVoiceInstallation } = usePronunciation();
  const updateSettings = useUpdateSettings();

  function chooseVoice(voiceId: string) {
    updateSettings({ voiceId });
    void speakText(sampleText);
  }

  return (
    <RowGroup>
      {voices?.map((voice) => (
        <OptionRow
          key={voice.id}
          role="radio"
          label={voice.name}
          description={t(`speech.voiceKinds.${getVoiceKind(voice)}`)}
          isChecked={voice.id === selectedVoice?.id}
          onPress={() => chooseVoice(voice.id)}
        />
      ))}
      <ListRow
        label={t('speech.moreVoices')}
        labelColor="primary"
        onPress={() => explainVoiceInstallation(t('speech.moreVoices'))}
      />
    </RowGroup>
  );
}
