export interface Voice {
  id: string;
  /** Equal to `id` on Android, where a voice has no display name. */
  name: string;
  /** A language tag such as "ja-JP". */
  language: string;
  isEnhanced: boolean;
}

/** In order of preference, so that the default voice sounds natural and works offline. */
const VOICE_KINDS = ['enhanced', 'standard', 'synthetic', 'network'] as const;
type VoiceKind = (typeof VOICE_KINDS)[number];

/** Reads ids such as "ja-jp-x-htm-network" and "com.apple.eloquence.ja-JP.Eddy". */
export function getVoiceKind({ id, isEnhanced }: Voice): VoiceKind {
  if (id.endsWith('-network')) return 'network';
  if (id.startsWith('com.apple.eloquence.')) return 'synthetic';
  return isEnhanced ? 'enhanced' : 'standard';
}

export function isJapaneseVoice({ language }: Voice): boolean {
  return /^(ja|jpn)([-_]|$)/i.test(language);
}

/** Orders by kind and then by id, because Android lists its voices in no fixed order. */
export function compareVoices(first: Voice, second: Voice): number {
  const kindOrder =
    VOICE_KINDS.indexOf(getVoiceKind(first)) - VOICE_KINDS.indexOf(getVoiceKind(second));
  return kindOrder || (first.id < second.id ? -1 : 1);
}

/** Falls back to the first of `japaneseVoices` when the preferred one has been uninstalled. */
export function selectVoice(japaneseVoices: Voice[], preferredId: string | null): Voice | null {
  return japaneseVoices.find((voice) => voice.id === preferredId) ?? japaneseVoices[0] ?? null;
}
