/** Removes repeated and empty strings, keeping the order of first occurrence. */
export function listDistinctTexts(texts: string[]): string[] {
  return [...new Set(texts)].filter((text) => text !== '');
}
