import type { WordText } from './word-text';

/** A run of "?" inside Chinese text, except after a question particle such as the 吗 of 好吗?行. */
const INNER_QUESTION_MARKS = /(?![吗嗎呢吧么麼啊呀])[\u4e00-\u9fff（]\?+[\u4e00-\u9fff]/;
const SENSE_INITIAL_QUESTION_MARK = /(?:^|[，；、])\?/;
const FINAL_QUESTION_MARK = /[?？]$/;

function isSpellingDamaged({ kana, kanji }: WordText): boolean {
  const bareKana = kana.replace(FINAL_QUESTION_MARK, '');
  const isQuestion = bareKana !== kana || kanji.endsWith(`${bareKana.slice(-1)}?`);
  const bareKanji = isQuestion ? kanji.replace(FINAL_QUESTION_MARK, '') : kanji;
  return bareKana.includes('?') || bareKanji.includes('?');
}

/** Text that ends in a question mark is taken for a list of questions: 多少?几个?. */
function isChineseTextDamaged(text: string): boolean {
  return INNER_QUESTION_MARKS.test(text) && !FINAL_QUESTION_MARK.test(text);
}

/**
 * Excel saves a character that its code page lacks as "?": 働く becomes ?く, and 穿着和服 becomes 穿?和服.
 * A "?" is a question mark where it ends a phrase: お元気ですか? with the kana おげんきですか.
 */
export function hasLostCharacters(text: WordText): boolean {
  const { meaning, note } = text;
  return (
    isSpellingDamaged(text) ||
    SENSE_INITIAL_QUESTION_MARK.test(meaning) ||
    [meaning, note].some(isChineseTextDamaged)
  );
}
