import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { selectVoice } from '../../models/settings/voice';
import type { Speech } from '../../platform/speech';
import { listJapaneseVoices } from '../../services/settings/japanese-voices';
import { requestConfirmation } from '../../stores/dialog-store';
import { useSettingsStore } from '../../stores/settings-store';
import { showToast } from '../../stores/toast-store';
import { useServices } from '../useServices';

/** Always stale, because a voice can be installed or removed while the app is in the background. */
function createVoicesQuery(speech: Speech) {
  return queryOptions({
    queryKey: ['voices'],
    queryFn: () => listJapaneseVoices(speech),
    staleTime: 0,
  });
}

/** `voices` is undefined while loading. `selectedVoice` is null without a Japanese voice. */
export function useJapaneseVoices() {
  const { data: voices } = useQuery(createVoicesQuery(useServices().speech));
  const voiceId = useSettingsStore((settings) => settings.voiceId);
  return { voices, selectedVoice: selectVoice(voices ?? [], voiceId) };
}

export function usePronunciation() {
  const { t } = useTranslation();
  const { speech } = useServices();
  const queryClient = useQueryClient();

  function explainVoiceInstallation(): void {
    void requestConfirmation({
      title: t('speech.noVoiceTitle'),
      message: t(Platform.OS === 'android' ? 'speech.installOnAndroid' : 'speech.installOnIos'),
      confirmLabel: t('common.acknowledge'),
      cancelLabel: null,
    });
  }

  /** Never speaks without a Japanese voice. Automatic playback then skips the explanation. */
  async function speakText(text: string, { isAutomatic = false } = {}): Promise<void> {
    const { voiceId, speechRate } = useSettingsStore.getState();
    try {
      const voice = selectVoice(await queryClient.fetchQuery(createVoicesQuery(speech)), voiceId);
      if (voice) await speech.speakUtterance({ text, voiceId: voice.id, rate: speechRate });
      else if (!isAutomatic) explainVoiceInstallation();
    } catch {
      showToast({ tone: 'error', message: t('speech.failed') });
    }
  }

  return { speakText, explainVoiceInstallation };
}
