import type { Utterance } from '@wakaba/mobile/src/platform/speech';

import type { Scenarios } from '../scenarios';

const CHINESE_VOICE = { id: 'tingting', name: 'Tingting', language: 'zh-CN' };
const JAPANESE_VOICES = [
  { id: 'kyoko', name: 'Kyoko', language: 'ja-JP' },
  { id: 'otoya', name: 'Otoya', language: 'ja-JP' },
];

export function createFakeSpeech(scenarios: Scenarios) {
  const utterances: Utterance[] = [];
  const japaneseVoices = scenarios.has('noJapaneseVoice') ? [] : JAPANESE_VOICES;
  return {
    utterances,
    listVoices: async () => [CHINESE_VOICE, ...japaneseVoices],
    speakUtterance: async (utterance: Utterance) => void utterances.push(utterance),
  };
}
