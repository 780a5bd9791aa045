import { STAR_LEVELS, type Stars } from '../word/word';

const STAR_SYMBOLS = /^([★⭐*]+)☆*$/;
const STAR_UNIT = /(?:[颗顆]?星|★|stars?)$/i;

/** Reads 4, ４, 4.0, 4 星 and ★★★★☆. Returns null for other text and outside 1–5. */
export function parseStars(text: string): Stars | null {
  const label = text.normalize('NFKC').replace(/\s|\ufe0f/g, '');
  const starCount =
    STAR_SYMBOLS.exec(label)?.[1]?.length ?? Number(label.replace(STAR_UNIT, '').replace(',', '.'));
  return STAR_LEVELS.find((level) => level === starCount) ?? null;
}
