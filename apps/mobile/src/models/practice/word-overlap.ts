import { getSpokenText, listAcceptedAnswers, splitMeaning } from '@wakaba/japanese';

import type { PracticeWord } from './practice-session';

/** Lists the senses without their notation, so that 穿（鞋） and 穿 have the same key. */
export function listSenseKeys({ meaning }: PracticeWord): string[] {
  const senseKeys = splitMeaning(meaning).map(getSpokenText).filter(Boolean);
  return senseKeys.length > 0 ? senseKeys : [meaning];
}

/** Lists the normalized readings: なん／なに has both なん and なに. */
export function listReadings(word: PracticeWord): string[] {
  return listAcceptedAnswers({ ...word, kanji: null });
}

function hasCommonKey(firstKeys: string[], secondKeys: string[]): boolean {
  return firstKeys.some((key) => secondKeys.includes(key));
}

export function hasCommonSense(first: PracticeWord, second: PracticeWord): boolean {
  return hasCommonKey(listSenseKeys(first), listSenseKeys(second));
}

export function hasCommonReading(first: PracticeWord, second: PracticeWord): boolean {
  return hasCommonKey(listReadings(first), listReadings(second));
}
