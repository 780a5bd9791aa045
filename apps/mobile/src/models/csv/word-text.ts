import { MAX_FIELD_LENGTHS } from '../word/word';
import { splitWrittenWord } from './written-word';

export type WordText = Record<'kana' | 'kanji' | 'meaning' | 'note', string>;

/** Pitch accent numbers as textbooks print them: ①, ⓪③, ◎, [0], （1,2）. */
const ACCENT_MARK =
  /[⓪①-⑳◎](?:[,，、/・]?[⓪①-⑳◎])*|[[(（［【][\d０-９](?:[,，、/・][\d０-９])*[\])）］】]/g;
/** What word lists put in the kanji column of a word without kanji. */
const EMPTY_CELL_MARK = /^[-‐-―−－─ー/／×]+$/;
/** Splitting takes quadratic time, and a longer cell cannot hold a valid word. */
const MAX_WORD_CELL_LENGTH = 3 * (MAX_FIELD_LENGTHS.kana + MAX_FIELD_LENGTHS.kanji);

function removeAccentMarks(text: string): string {
  return text.replace(ACCENT_MARK, '').trim();
}

/** Fills kana and kanji from `word`, moves accent marks to the note and drops a redundant kanji. */
export function resolveWordText(text: WordText, word: string): WordText {
  const writtenWord =
    word === '' || word.length > MAX_WORD_CELL_LENGTH
      ? { kana: word, kanji: word }
      : splitWrittenWord(removeAccentMarks(word));
  const kana = removeAccentMarks(text.kana) || writtenWord.kana;
  const kanji = removeAccentMarks(text.kanji) || writtenWord.kanji;
  const accentMarks =
    text.kana.match(ACCENT_MARK) ?? word.match(ACCENT_MARK) ?? text.kanji.match(ACCENT_MARK);
  return {
    kana,
    kanji: kanji === kana || EMPTY_CELL_MARK.test(kanji) ? '' : kanji,
    meaning: text.meaning,
    note: accentMarks ? `${accentMarks.join('')} ${text.note}` : text.note,
  };
}
