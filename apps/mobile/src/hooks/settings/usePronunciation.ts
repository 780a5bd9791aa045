import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { selectVoice } from '../../models/settings/voice';
import type { Speech } from '../../platform/speech';
import { listJapaneseVoices } from '../../services/settings/japanese-voices';
import { requestConfirmation } from '../../stores/dialog-store';
import { useSettingsStore } from '../../stores/settings-store';
import { useSpeechStore } from '../../stores/speech-store';
import { showToast } from '../../stores/toast-store';
import { useServices } from '../useServices';

const SILENT_MODE_HINT_INTERVAL_MS = 6 * 60 * 60 * 1000;

/** Always stale, because a voice can be installed or removed while the app is in the background. */
function createVoicesQuery(speech: Speech) {
  return queryOptions({
    queryKey: ['voices'],
    queryFn: () => listJapaneseVoices(speech),
    staleTime: 0,
  });
}

/**
 * `voices` is undefined while loading. `selectedVoice` is null without a Japanese voice.
 * A voice without a display name gets a numbered one.
 */
export function useJapaneseVoices() {
  const { t } = useTranslation();
  const { data: installedVoices } = useQuery(createVoicesQuery(useServices().speech));
  const voiceId = useSettingsStore((settings) => settings.voiceId);
  const voices = installedVoices?.map((voice, index) => ({
    ...voice,
    name: voice.name === voice.id ? t('speech.numberedVoice', { position: index + 1 }) : voice.name,
  }));
  return { voices, selectedVoice: selectVoice(voices ?? [], voiceId) };
}

export function usePronunciation() {
  const { t } = useTranslation();
  const { speech, clock } = useServices();
  const queryClient = useQueryClient();

  function explainVoiceInstallation(title: string = t('speech.noVoiceTitle')): void {
    void requestConfirmation({
      title,
      message: t(Platform.OS === 'android' ? 'speech.installOnAndroid' : 'speech.installOnIos'),
      confirmLabel: t('common.acknowledge'),
      cancelLabel: null,
    });
  }

  /** The iOS silent switch can mute speech without an error, and an app cannot read its state. */
  function showSilentModeHint(): void {
    const time = clock.getTime();
    const elapsedMs = time - useSpeechStore.getState().silentModeHintAt;
    if (Platform.OS !== 'ios' || elapsedMs < SILENT_MODE_HINT_INTERVAL_MS) return;
    useSpeechStore.setState({ silentModeHintAt: time });
    showToast({ tone: 'info', message: t('speech.silentModeHint') });
  }

  /** Never speaks without a Japanese voice. Automatic playback shows no explanation or hint. */
  async function speakText(text: string, { isAutomatic = false } = {}): Promise<void> {
    const { voiceId, speechRate } = useSettingsStore.getState();
    try {
      const voice = selectVoice(await queryClient.fetchQuery(createVoicesQuery(speech)), voiceId);
      if (!voice) {
        if (!isAutomatic) explainVoiceInstallation();
        return;
      }
      if (!isAutomatic) showSilentModeHint();
      await speech.speakUtterance({ text, voiceId: voice.id, rate: speechRate });
    } catch {
      showToast({ tone: 'error', message: t('speech.failed') });
    }
  }

  return { speakText, explainVoiceInstallation };
}
