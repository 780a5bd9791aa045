import { getWrittenForm, type Word } from '../word/word';
import { fitText, type FittedText } from './text-fitting';

/** The area that the reading, the headword and the meaning share, in pixels. */
export const CARD_TEXT_AREA = { width: 840, height: 860 };

const MAX_MEANING_PARAGRAPH_COUNT = 8;

interface WordCardLayout {
  /** Null when the headword is already the kana. */
  reading: FittedText | null;
  headword: FittedText;
  meaning: FittedText;
}

/** Drops blank lines, and joins a long list of lines so that its font size stays legible. */
function compactMeaning(meaning: string): string {
  const paragraphs = meaning.split(/\s*[\n\r\u2028\u2029]\s*/);
  return paragraphs.join(paragraphs.length > MAX_MEANING_PARAGRAPH_COUNT ? ' ' : '\n');
}

export function calculateWordCardLayout(
  word: Pick<Word, 'kana' | 'kanji' | 'meaning'>,
): WordCardLayout {
  const maxWidth = CARD_TEXT_AREA.width;
  const headword = fitText(getWrittenForm(word), {
    maxWidth,
    maxHeight: 320,
    maxFontSize: 220,
    minUnwrappedFontSize: 70,
    maxWrappedFontSize: 88,
  });
  const reading =
    headword.text === word.kana
      ? null
      : fitText(word.kana, {
          maxWidth,
          maxHeight: 160,
          maxFontSize: Math.min(68, Math.floor(headword.fontSize * 0.6)),
          minUnwrappedFontSize: 34,
          maxWrappedFontSize: 40,
        });
  const meaning = fitText(compactMeaning(word.meaning), {
    maxWidth,
    maxHeight: CARD_TEXT_AREA.height - headword.height - (reading?.height ?? 0),
    maxFontSize: 72,
    minUnwrappedFontSize: 52,
    maxWrappedFontSize: 56,
  });
  return { reading, headword, meaning };
}
