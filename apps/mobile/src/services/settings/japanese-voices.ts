import { compareVoices, isJapaneseVoice, type Voice } from '../../models/settings/voice';
import type { Speech } from '../../platform/speech';

const RETRY_DELAY_MS = 300;

/** Retries once, because a speech engine that is still starting reports no voices at all. */
export async function listJapaneseVoices(speech: Speech): Promise<Voice[]> {
  let voices = await speech.listVoices();
  if (voices.length === 0) {
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    voices = await speech.listVoices();
  }
  return voices.filter(isJapaneseVoice).sort(compareVoices);
}
