import { containsKanji, isKanaText, normalizeSearchText } from '@wakaba/japanese';

interface WrittenWord {
  /** Empty when the text does not give the whole reading. */
  kana: string;
  kanji: string;
}

const OPENING_BRACKETS = '(（[［【〔「';
const CLOSING_BRACKETS = ')）\\]］】〕」';
const BRACKETS = OPENING_BRACKETS + CLOSING_BRACKETS;
/** Text and any bracketed part after it. Anki puts a space in front of the text. */
const ANNOTATED_TEXT = new RegExp(
  ` ?([^ ${BRACKETS}]+)(?: ?[${OPENING_BRACKETS}]([^${BRACKETS}]+)[${CLOSING_BRACKETS}])?`,
  'g',
);
const READING = /^[ぁ-ヿｦ-ﾟ\s/／、~～〜]+$/;
const LEADING_KANA = /^[~～〜ぁ-ヿ]*/;
const TRAILING_HIRAGANA = /[ぁ-ゖ]*$/;
const WORD_CONTINUATION = /^(?!を|する|します|です)[ぁ-ゖ\u4e00-\u9fff]/;
const TILDE = /[~～〜]/;
/** Textbooks print these after a word to show its use: 勉強（する）, 有名（な）. */
const USAGE_ENDING = /^(?:する|します|[なにとのだ])$/;
/** Words whose reading looks like such an ending. */
const SINGLE_MORA_WORD = /^(?:[名菜]な|[二荷]に|[戸都]と|野の|.るする)$/;
/** Not the kanji of the word before it: テレビ（名）, ある［自五］. */
const POS_ABBREVIATION = /^(?:[名副][词詞]?|形[动動12]|[动動][123]|[自他]+[动動上下]?[一五サ123])$/;

/** A tilde stands for the word: 吸う［たばこを～］. */
function isUsageContext(text: string, annotation: string): boolean {
  return TILDE.test(annotation) && !TILDE.test(text);
}

function isReadingOf(text: string, annotation: string, isWholeWord: boolean): boolean {
  if (!READING.test(annotation) || LEADING_KANA.exec(text)?.[0] === text) return false;
  if (isUsageContext(text, annotation)) return false;
  if (isWholeWord && USAGE_ENDING.test(annotation)) return SINGLE_MORA_WORD.test(text + annotation);
  return annotation.endsWith(TRAILING_HIRAGANA.exec(text)?.[0] ?? '');
}

function isKanjiOf(text: string, annotation: string): boolean {
  if (!isKanaText(text) || !containsKanji(annotation)) return false;
  return !isUsageContext(text, annotation) && !POS_ABBREVIATION.test(annotation);
}

/** False for the furigana of part of a word, such as either segment of 食（た）べ物（もの）. */
function isWholeWordSegment(word: string, segment: string, offset: number): boolean {
  return offset === 0 && !WORD_CONTINUATION.test(word.slice(segment.length));
}

function splitSegment(text: string, annotation: string, isWholeWord: boolean): WrittenWord | null {
  if (isKanjiOf(text, annotation)) return { kana: text, kanji: annotation };
  if (!isReadingOf(text, annotation, isWholeWord)) return null;

  // お茶（おちゃ） includes the leading お in its reading, and お茶（ちゃ） does not.
  const prefix = LEADING_KANA.exec(text)?.[0] ?? '';
  const hasPrefix =
    isWholeWord && normalizeSearchText(annotation).startsWith(normalizeSearchText(prefix));
  return { kana: hasPrefix ? annotation : prefix + annotation, kanji: text };
}

/** Splits 宿題（しゅくだい）, しゅくだい（宿題） and 乗[の]り 換[か]える. Other brackets stay. */
export function splitWrittenWord(word: string): WrittenWord {
  const selectSpelling = (field: keyof WrittenWord) =>
    word.replace(
      ANNOTATED_TEXT,
      (segment, text: string, annotation: string | undefined, offset: number) => {
        if (annotation === undefined) return segment;
        const isWholeWord = isWholeWordSegment(word, segment, offset);
        return splitSegment(text.trim(), annotation.trim(), isWholeWord)?.[field] ?? segment;
      },
    );
  const kana = selectSpelling('kana');
  return { kana: isKanaText(kana) ? kana : '', kanji: selectSpelling('kanji') };
}
