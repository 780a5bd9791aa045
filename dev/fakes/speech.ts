import type { Voice } from '@wakaba/mobile/src/models/settings/voice';
import type { Utterance } from '@wakaba/mobile/src/platform/speech';

import type { Scenarios } from '../scenarios';

const CHINESE_VOICE = { id: 'tingting', name: 'Tingting', language: 'zh-CN', isEnhanced: false };
const JAPANESE_VOICES = [
  { id: 'kyoko', name: 'Kyoko', language: 'ja-JP', isEnhanced: true },
  { id: 'otoya', name: 'Otoya', language: 'ja-JP', isEnhanced: false },
];

export function createFakeSpeech(scenarios: Scenarios) {
  const utterances: Utterance[] = [];
  let voices = scenarios.has('noJapaneseVoice')
    ? [CHINESE_VOICE]
    : [CHINESE_VOICE, ...JAPANESE_VOICES];
  return {
    utterances,
    listVoices: async () => voices,
    speakUtterance: async (utterance: Utterance) => void utterances.push(utterance),
    setVoices(installedVoices: Voice[]) {
      voices = installedVoices;
    },
  };
}
