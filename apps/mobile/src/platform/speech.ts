import { getAvailableVoicesAsync, speak, stop, VoiceQuality } from 'expo-speech';
import { Platform } from 'react-native';

import type { Voice } from '../models/settings/voice';

export interface Utterance {
  text: string;
  /** The id of an installed Japanese voice. With an unknown id, iOS calls no callback. */
  voiceId: string;
  /** A multiple of the normal speed. */
  rate: number;
}

export interface Speech {
  /** Lists the installed voices of every language. */
  listVoices(): Promise<Voice[]>;
  /** Interrupts the current utterance. Settles when this one ends, is interrupted or fails. */
  speakUtterance(utterance: Utterance): Promise<void>;
}

/** Above 1 the iOS scale is three times as steep: its 1.5 is about 2.5 times the normal speed. */
function convertToEngineRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 3 : rate;
}

export const deviceSpeech: Speech = {
  async listVoices() {
    // Android rejects when the speech engine has no voice list.
    const voices = await getAvailableVoicesAsync().catch(() => []);
    return voices.map(({ identifier, name, language, quality }) => ({
      id: identifier,
      name,
      language,
      isEnhanced: quality === VoiceQuality.Enhanced,
    }));
  },

  async speakUtterance({ text, voiceId, rate }) {
    await stop();
    return new Promise((resolve, reject) => {
      speak(text, {
        // Android passes `language` to `Locale(language)`, which does not parse "ja-JP".
        language: 'ja',
        voice: voiceId,
        rate: convertToEngineRate(rate),
        // iOS then manages a separate audio session, which ducks other audio and restores it.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
};
