import { memoizeByKey } from './cache';

/** Removes repeated and empty strings, keeping the order of first occurrence. */
export function listDistinctTexts(texts: string[]): string[] {
  return [...new Set(texts)].filter((text) => text !== '');
}

/**
 * Returns a function that passes each UTF-16 code unit of a text through `mapCharacter`, whose
 * results are cached. This is several times faster than `String.prototype.replace` with a callback.
 */
export function createCharacterMapper(mapCharacter: (character: string) => string) {
  const getReplacement = memoizeByKey((code: number) => {
    const character = String.fromCharCode(code);
    const mapped = mapCharacter(character);
    return mapped === character ? null : mapped;
  });
  return (text: string): string => {
    let result = '';
    let copiedLength = 0;
    for (let index = 0; index < text.length; index++) {
      const replacement = getReplacement(text.charCodeAt(index));
      if (replacement === null) continue;
      result += text.slice(copiedLength, index) + replacement;
      copiedLength = index + 1;
    }
    return result + text.slice(copiedLength);
  };
}
