import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import type { Voice } from '../models/settings/voice';

export interface Utterance {
  text: string;
  /** The id of an installed Japanese voice. An unknown id throws on iOS. */
  voiceId: string;
  rate: number;
}

export interface Speech {
  /** Lists the installed voices of every language. */
  listVoices(): Promise<Voice[]>;
  /** Interrupts the current utterance. Settles when this one ends, is interrupted or fails. */
  speakUtterance(utterance: Utterance): Promise<void>;
}

export const deviceSpeech: Speech = {
  async listVoices() {
    const voices = await getAvailableVoicesAsync();
    return voices.map(({ identifier, name, language }) => ({ id: identifier, name, language }));
  },

  async speakUtterance({ text, voiceId, rate }) {
    await stop();
    return new Promise((resolve, reject) => {
      speak(text, {
        // Android passes `language` to `Locale(language)`, which does not parse "ja-JP".
        language: 'ja',
        voice: voiceId,
        rate,
        // On iOS the application's default audio session is muted by the silent switch.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
};
