export interface Voice {
  id: string;
  name: string;
  /** A language tag such as "ja-JP". */
  language: string;
}

export function isJapaneseVoice({ language }: Voice): boolean {
  return /^(ja|jpn)([-_]|$)/i.test(language);
}

/** Falls back to the first of `japaneseVoices` when the preferred one has been uninstalled. */
export function selectVoice(japaneseVoices: Voice[], preferredId: string | null): Voice | null {
  return japaneseVoices.find((voice) => voice.id === preferredId) ?? japaneseVoices[0] ?? null;
}
