import { getSpokenText } from '@wakaba/japanese';
import { useEffect, useEffectEvent } from 'react';

import { useSettingsStore } from '../../stores/settings-store';
import { usePronunciation } from '../settings/usePronunciation';

/** With auto-play on, speaks `kana` once it is on screen, so speech never reveals an answer. */
export function useAutoPlay(kana: string, isReadingShown: boolean): void {
  const { speakText } = usePronunciation();
  const speakKana = useEffectEvent(() => speakText(getSpokenText(kana), { isAutomatic: true }));

  useEffect(() => {
    if (isReadingShown && useSettingsStore.getState().autoPlayOn) void speakKana();
  }, [isReadingShown]);
}
