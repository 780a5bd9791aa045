const LINE_HEIGHT_RATIO = 1.35;

/** Every length here is in pixels of the exported image. */
interface TextConstraints {
  maxWidth: number;
  maxHeight: number;
  maxFontSize: number;
  /** Text shrinks to this size to avoid wrapping. */
  minUnwrappedFontSize: number;
  maxWrappedFontSize: number;
}

export interface FittedText {
  text: string;
  fontSize: number;
  /** An upper bound of the rendered height. */
  height: number;
}

export function calculateLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * LINE_HEIGHT_RATIO);
}

/**
 * Counts each UTF-16 unit as one em, which is exact for kana and kanji and generous for Latin
 * letters and emoji. A wrapped line can lose one character, because ， and っ may not start a line.
 */
function estimateLineCount(paragraph: string, columnCount: number): number {
  return paragraph.length <= columnCount ? 1 : Math.ceil(paragraph.length / (columnCount - 1));
}

/** Picks the largest font size at which the whole of `text` meets `constraints`. */
export function fitText(text: string, constraints: TextConstraints): FittedText {
  const { maxWidth, maxHeight, maxFontSize, minUnwrappedFontSize, maxWrappedFontSize } =
    constraints;
  const paragraphs = text.split('\n');

  function estimateHeight(fontSize: number): number {
    const columnCount = Math.floor(maxWidth / fontSize);
    const lineCount = paragraphs.reduce(
      (total, paragraph) => total + estimateLineCount(paragraph, columnCount),
      0,
    );
    return lineCount * calculateLineHeight(fontSize);
  }

  const maxParagraphLength = Math.max(...paragraphs.map((paragraph) => paragraph.length));
  const unwrappedFontSize = Math.min(maxFontSize, Math.floor(maxWidth / maxParagraphLength));
  let fontSize = unwrappedFontSize >= minUnwrappedFontSize ? unwrappedFontSize : maxWrappedFontSize;
  while (fontSize > 1 && estimateHeight(fontSize) > maxHeight) fontSize -= 1;
  return { text, fontSize, height: estimateHeight(fontSize) };
}
