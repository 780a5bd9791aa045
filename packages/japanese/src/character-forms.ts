import { Converter } from 'opencc-js/t2cn';
import { createLazyValue } from './cache';
import { containsKanji } from './characters';
import { createCharacterMapper } from './strings';

/** OpenCC maps these Japanese forms to old variants (挙 to 擧) that it does not simplify. */
const SIMPLIFIED_OVERRIDES: Record<string, string> = {
  挙: '举',
  渋: '涩',
  郷: '乡',
  鉱: '矿',
  闘: '斗',
  頴: '颖',
};
/** Simplified characters that OpenCC would replace with a variant (研 with 硏). */
const ALREADY_SIMPLIFIED = '么予叙弁慎晃概沪瓶研翻萌褒';

const getTraditionalConverter = createLazyValue(() => Converter({ from: 'tw', to: 'cn' }));
const getJapaneseConverter = createLazyValue(() => Converter({ from: 'jp', to: 'cn' }));

function simplifyCharacter(character: string): string {
  if (!containsKanji(character)) return character;
  let simplified = SIMPLIFIED_OVERRIDES[character] ?? character;
  for (const convert of [getTraditionalConverter(), getJapaneseConverter()]) {
    if (!ALREADY_SIMPLIFIED.includes(simplified)) simplified = convert(simplified);
  }
  return simplified;
}

/**
 * Folds 図書館 and 圖書館 to 图书馆. Characters are converted without context, so a substring of
 * `text` folds to a substring of the result.
 */
export const foldCharacterForms = createCharacterMapper(simplifyCharacter);
