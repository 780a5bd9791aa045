import {
  containsKanji,
  findWordInSentence,
  type Headword,
  type PartOfSpeech,
  type TextRange,
} from '@wakaba/japanese';
import { isSameWord } from './entry-match';

const INFLECTING_POS: PartOfSpeech[] = ['verb1', 'verb2', 'verb3', 'i-adj', 'expression'];
/** Without notation such as the ～ of an affix or a pattern. */
const PLAIN_WORD = /^\p{L}+$/u;
const HIRAGANA_WORD = /^[ぁ-ゖ]+$/;
/** Two adjacent characters that belong to one compound or one number with its counter. */
const COMPOUND_PAIR = /^([\p{Script=Han}\p{N}]{2}|[ァ-ヺー]{2})$/u;
/** The first part of a compound that the segmenter splits: 乗り in 乗り越える, 一か in 一か月. */
const COMPOUND_START = /\p{Script=Han}[かきぎしちびみりえけげせめれ]$/u;
/** The segmenter also finds such a word inside grammar: こう in しておこう, もし in かもしれない. */
const SHORT_HIRAGANA_WORD = /^[ぁ-ゖ]{2}$/;
const CLAUSE_START = /(^|\p{P})$/u;
/** The rest of another verb: the nouns 休み and 傷 are not in 休みます and 傷んで. */
const VERB_ENDING_START = /^(ま(す|した|して|しょう|せん)|[んっ])/;

const segmenter = new Intl.Segmenter('ja', { granularity: 'word' });

function getWrittenForm({ kana, kanji }: Headword): string {
  return kanji ?? kana;
}

/**
 * Returns the text that every form of `word` contains: 食 for 食べる. Returns null when the word
 * cannot be recognized by its spelling: an affix, or a single kana such as the あ of ある.
 */
export function getInvariantText(word: Headword): string | null {
  const text = getWrittenForm(word);
  if (!PLAIN_WORD.test(text)) return null;
  if (!HIRAGANA_WORD.test(text)) return text.replace(/[ぁ-ゖ]+$/, '');
  const stem = INFLECTING_POS.includes(word.pos) ? text.replace(/(する|.)$/, '') : text;
  return stem.length > 1 ? stem : null;
}

/** Never falls back to the kana of a word with kanji, which its homophones share. */
function findWrittenForm(word: Headword, sentence: string): TextRange | null {
  const invariantText = getInvariantText(word);
  if (invariantText === null || !sentence.includes(invariantText)) return null;
  return findWordInSentence({ kana: getWrittenForm(word), kanji: null, pos: word.pos }, sentence);
}

function isWordBoundary(sentence: string, index: number): boolean {
  if (index === 0 || index === sentence.length) return true;
  if (COMPOUND_PAIR.test(sentence.slice(index - 1, index + 1))) return false;
  return segmenter.segment(sentence).containing(index)?.index === index;
}

function isSeparateWord(sentence: string, { start, end }: TextRange): boolean {
  const precedingText = sentence.slice(0, start);
  // The かける of 出かける.
  const isOkurigana =
    containsKanji(precedingText.slice(-1)) && HIRAGANA_WORD.test(sentence.charAt(start));
  const isShortWordInClause =
    SHORT_HIRAGANA_WORD.test(sentence.slice(start, end)) && !CLAUSE_START.test(precedingText);
  return (
    isWordBoundary(sentence, start) &&
    isWordBoundary(sentence, end) &&
    !isOkurigana &&
    !isShortWordInClause &&
    !COMPOUND_START.test(precedingText) &&
    !VERB_ENDING_START.test(sentence.slice(end))
  );
}

/** A stem alone usually belongs to another word: 出 to 出口, 冷え to 冷え込む, 誘い to the noun. */
function isBareStem(text: string, word: Headword): boolean {
  const writtenForm = getWrittenForm(word);
  if (text === writtenForm) return false;
  const masuForm = `${text}ます`;
  return (
    text === writtenForm.slice(0, -1) || findWrittenForm(word, masuForm)?.end === masuForm.length
  );
}

/**
 * True when `sentence` has `word` as a word of its own (日 is not in 日曜日), and none of
 * `similarWords` explains the same text (行った is a form of both 行く and 行う).
 */
export function containsWord(sentence: string, word: Headword, similarWords: Headword[]): boolean {
  const range = findWrittenForm(word, sentence);
  if (!range || !isSeparateWord(sentence, range)) return false;
  if (isBareStem(sentence.slice(range.start, range.end), word)) return false;
  return !similarWords.some((other) => {
    const otherRange = findWrittenForm(other, sentence);
    const coversRange =
      otherRange && otherRange.start <= range.start && otherRange.end >= range.end;
    return coversRange && !isSameWord(other, word) && !isSameWord(word, other);
  });
}
