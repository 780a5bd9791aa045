export { rankEntries, type RankedEntry } from './commonness';
export { readDictionaryEntries, type DictionaryEntry } from './dictionary';
export { DATA_DIRECTORY } from './directories';
export { readAlternativeSpellings } from './spellings';
export { readTextbookVolumes, type TextbookVolume } from './textbooks';
export { convertToTraditional } from './traditional';
