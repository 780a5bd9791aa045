import Papa from 'papaparse';

export interface CsvRecord {
  /** As a spreadsheet numbers it: from 1, with blank rows counted and a multi-line cell once. */
  rowNumber: number;
  cells: string[];
  hasUnclosedQuote: boolean;
}

/** A Unicode noncharacter. In front of a quote, it makes papaparse read the cell as unquoted. */
const LITERAL_QUOTE_MARKER = '\uffff';
/**
 * A # line, or Excel's `sep=` line. Excludes Anki's `#html:` and `#columns:`, a column named #, a
 * row numbered #12 and a spreadsheet error such as #N/A.
 */
const COMMENT_LINE = /\n(?:sep=.(?=\n)|#(?!html:|columns:|\d* *[,;\t]|N\/A|[A-Z/0]+[!?])[^\n]*)/;
const PADDING = '[ \u00a0\u3000]*';

/**
 * Excel can append a million rows of only delimiters, which take Hermes seconds to parse. The
 * lookbehind limits the search to one attempt per run of delimiters, which keeps it linear.
 */
function removeTrailingBlankRows(text: string, delimiter: string): string {
  const blankRows = new RegExp(`(?<![\n${delimiter}])([${delimiter}]*\n)[\n${delimiter}]*$`);
  return text.replace(blankRows, '$1');
}

/**
 * Blanks comment lines, removes the padding around quoted cells, and marks every opening quote
 * that does not close at the end of a cell. papaparse would merge the rows after such a quote.
 */
function prepareText(text: string, delimiter: string): string {
  const quotedContent = `([^"]*(?:""[^"]*)*)"${PADDING}(?=[\n${delimiter}]|$)`;
  const token = new RegExp(
    `${COMMENT_LINE.source}|([\n${delimiter}])${PADDING}"(?:${quotedContent})?`,
    'gi',
  );
  // Lines are matched by their preceding LF, because `^` would also match after U+2028 in a cell.
  const preparedText = `\n${text}`.replace(token, (_, cellStart?: string, content?: string) => {
    if (cellStart === undefined) return '\n';
    return cellStart + (content === undefined ? `${LITERAL_QUOTE_MARKER}"` : `"${content}"`);
  });
  return preparedText.slice(1);
}

/** `"吃"的敬语` has an even number of quotes and is plain text. */
function isUnclosedQuote(cell: string): boolean {
  return cell.startsWith(LITERAL_QUOTE_MARKER) && cell.split('"').length % 2 === 0;
}

function trimCell(cell: string): string {
  return (cell.startsWith(LITERAL_QUOTE_MARKER) ? cell.slice(1) : cell).trim();
}

/** Returns the first `maxCount` records that are not blank. Lines of `text` end with LF. */
export function readCsvRecords(text: string, delimiter: string, maxCount: number): CsvRecord[] {
  const records: CsvRecord[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(prepareText(removeTrailingBlankRows(text, delimiter), delimiter), {
    delimiter,
    newline: '\n',
    step({ data }, parser) {
      rowNumber += 1;
      const cells = data.map(trimCell);
      if (!cells.some(Boolean)) return;
      records.push({ rowNumber, cells, hasUnclosedQuote: data.some(isUnclosedQuote) });
      if (records.length === maxCount) parser.abort();
    },
  });
  return records;
}
