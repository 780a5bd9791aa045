import { create } from 'zustand';

/** `silentModeHintAt` is 0 until the hint has been shown. */
export const useSpeechStore = create(() => ({ silentModeHintAt: 0 }));
