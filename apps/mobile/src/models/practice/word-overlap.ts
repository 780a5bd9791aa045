import { getSpokenText, listAcceptedAnswers, splitMeaning } from '@wakaba/japanese';

import { getWrittenForm } from '../word/word';
import type { PracticeWord } from './practice-session';

/** Shortens 新鲜的 to 新鲜 and 充分地 to 充分. The 地 of 土地 belongs to the word. */
function removeModifierParticle(sense: string): string {
  return sense.replace(/(.)的$/, '$1').replace(/(..)地$/, '$1');
}

/** Lists the senses without their notation, so that 穿（鞋） and 穿 have the same key. */
export function listSenseKeys({ meaning }: PracticeWord): string[] {
  const senses = splitMeaning(meaning).map(getSpokenText).filter(Boolean);
  return senses.length > 0 ? senses.map(removeModifierParticle) : [meaning];
}

/** Returns the written form without an honorific prefix or する: 世辞 for お世辞, 安心 for 安心する. */
export function getWrittenStem(word: PracticeWord): string {
  return getWrittenForm(word)
    .replace(/^[おご御](.)/, '$1')
    .replace(/(.)を?する$/, '$1');
}

/** Lists the normalized readings: なん／なに has both なん and なに. */
export function listReadings(word: PracticeWord): string[] {
  return listAcceptedAnswers({ ...word, kanji: null });
}

function hasCommonKey(firstKeys: string[], secondKeys: string[]): boolean {
  return firstKeys.some((key) => secondKeys.includes(key));
}

/** Forms of one word count however their meanings are worded: 毎月 (每月) and 毎月 (每个月). */
export function areSynonyms(first: PracticeWord, second: PracticeWord): boolean {
  return (
    getWrittenStem(first) === getWrittenStem(second) ||
    hasCommonKey(listSenseKeys(first), listSenseKeys(second))
  );
}

export function hasCommonReading(first: PracticeWord, second: PracticeWord): boolean {
  return hasCommonKey(listReadings(first), listReadings(second));
}
