import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from './settings';

export const SPEECH_RATE_STEP = 0.1;

/** Clamps `rate` and rounds it to one decimal: the native slider reports 0.7 as 0.699999988. */
export function normalizeSpeechRate(rate: number): number {
  return Number(Math.min(Math.max(rate, MIN_SPEECH_RATE), MAX_SPEECH_RATE).toFixed(1));
}

export function formatSpeechRate(rate: number): string {
  return `${rate.toFixed(1)}×`;
}
