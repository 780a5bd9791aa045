const ESCAPE = "'";
/** Includes text that already looks escaped, such as '=1, so that unescaping is exact. */
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

/** Keeps a spreadsheet from evaluating `text` as a formula. */
export function escapeCell(text: string): string {
  return FORMULA_START.test(text) ? ESCAPE + text : text;
}

export function unescapeCell(cell: string): string {
  return cell.startsWith(ESCAPE) && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

/** An escaped kana cell marks its row as verbatim: import validates it and corrects nothing. */
export function markVerbatim(kana: string): string {
  return ESCAPE + kana;
}

/** Returns the kana of a verbatim row, or null for an ordinary row. */
export function readVerbatimKana(kanaCell: string): string | null {
  return kanaCell.startsWith(ESCAPE) ? kanaCell.slice(1) : null;
}
