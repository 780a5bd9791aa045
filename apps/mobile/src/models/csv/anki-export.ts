import { decodeHTMLStrict } from 'entities';

const SEPARATORS = new Map([
  ['comma', ','],
  ['semicolon', ';'],
  ['tab', '\t'],
  ['pipe', '|'],
  ['colon', ':'],
]);

const DIRECTIVE = /^#(?:separator|html|columns|tags|notetype|deck|guid)(?: column)?:/i;

export const COLUMNS_DIRECTIVE = /^#columns: */i;
export const HTML_DIRECTIVE = /^#html: *true/i;

export function isAnkiDirective(cell: string): boolean {
  return DIRECTIVE.test(cell);
}

/** Reads `#separator:` from the # lines at the start of `text`. */
export function findAnkiSeparator(text: string): string | undefined {
  const name = /^(?:#.*\n)*?#separator: *(\w+)/i.exec(text)?.[1] ?? '';
  return SEPARATORS.get(name.toLowerCase());
}

/** Converts a field to plain text. `<ruby>雨<rt>あめ</rt></ruby>` becomes 雨[あめ]. */
export function removeAnkiMarkup(html: string): string {
  const text = html
    .replace(/\[sound:[^[\]]*\]|<rp>[^<]*<\/rp>/gi, '')
    .replace(/<ruby>/gi, ' ')
    .replace(/<rt>([^<]*)<\/rt>/gi, '[$1]')
    .replace(/(?:<\/?(?:br|div|p|li)\b[^<>]*>)+/gi, '\n')
    .replace(/<[a-z/!][^<>]*>/gi, '');
  return decodeHTMLStrict(text).replace(/\u00a0/g, ' ');
}
