import { MAX_FIELD_LENGTHS } from '../word/word';
import { splitWrittenWord } from './written-word';

export type WordText = Record<'kana' | 'kanji' | 'meaning' | 'note', string>;

/** Pitch accent numbers as textbooks print them: ①, ⓪③, ◎, [0], （1,2）. */
const ACCENT_MARK =
  /[⓪①-⑳◎](?:[,，、/・]?[⓪①-⑳◎])*|[[(（［【][\d０-９](?:[,，、/・][\d０-９])*[\])）］】]/g;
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
    kanji: kanji === kana ? '' : kanji,
    meaning: text.meaning,
    note: accentMarks ? `${accentMarks.join('')} ${text.note}` : text.note,
  };
}

/**
 * Excel saves a character that its code page lacks as "?": 働く becomes ?く. A "?" is a question
 * mark where it ends a phrase: お元気ですか? with the kana おげんきですか, or the meaning 你好吗?.
 */
export function hasLostCharacters({ kana, kanji, meaning }: WordText): boolean {
  const bareKana = kana.replace(/[?？]$/, '');
  const isQuestion = bareKana !== kana || kanji.endsWith(`${bareKana.slice(-1)}?`);
  const bareKanji = isQuestion ? kanji.replace(/\?$/, '') : kanji;
  return bareKana.includes('?') || bareKanji.includes('?') || meaning.startsWith('?');
}
