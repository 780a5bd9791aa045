import { buildDuplicateKey, PARTS_OF_SPEECH } from '@wakaba/japanese';
import fc from 'fast-check';
import Papa from 'papaparse';

import { buildNewWord } from '../../../testing/factories';
import { STAR_LEVELS, wordInputSchema } from '../word/word';
import { decodeCsvBytes } from './csv-file';
import { parseWordCsv } from './word-csv-parser';
import { buildCsvFileName, formatWordCsv } from './word-csv-writer';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };
const SYNTAX_UNITS = [
  ...',;\t\n"\'=+-@#? ①\u200b\u2028😀',
  '[0]',
  '<b>',
  '&amp;',
  'sep=',
  '#N/A',
  '\n#html:true',
  '\n#columns:',
  '\n#separator:tab\n',
];

function createTextArbitrary(units: string[]) {
  return fc.string({ unit: fc.oneof(fc.constantFrom(...units), fc.constantFrom(...SYNTAX_UNITS)) });
}

const wordArbitrary = fc
  .record({
    kana: createTextArbitrary(['あめ', 'かな', 'メモ', 'ｶﾞｽ', '［な］']),
    kanji: createTextArbitrary(['雨', 'あめ', '漢字', '（あめ）', '𠮟']),
    meaning: createTextArbitrary(['雨', '释义', '007']),
    pos: fc.constantFrom(...PARTS_OF_SPEECH),
    stars: fc.constantFrom(...STAR_LEVELS),
    note: createTextArbitrary(['笔记', '\nみず,水,水,noun,3,']),
  })
  .map((input) => wordInputSchema.safeParse(input).data)
  .filter(Boolean);
const wordsArbitrary = fc.uniqueArray(wordArbitrary, { selector: buildDuplicateKey });

it('writes distinct, valid words so that import returns them unchanged', () => {
  const property = fc.property(wordsArbitrary, (words) => {
    const bytes = new TextEncoder().encode(formatWordCsv(words));

    expect(parseWordCsv(decodeCsvBytes(bytes, 'utf-8')).words).toEqual(words);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('writes no cell that a spreadsheet would evaluate', () => {
  const property = fc.property(wordsArbitrary, (words) => {
    const cells = Papa.parse(formatWordCsv(words), { delimiter: ',' }).data.flat();

    expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps a kanji that equals the kana', () => {
  const text = formatWordCsv([buildNewWord({ kana: 'これ', kanji: 'これ' })]);

  expect(parseWordCsv(text).words[0].kanji).toBe('これ');
});

it('writes a byte order mark, a header and plain cells', () => {
  expect(formatWordCsv([buildNewWord()])).toBe(
    '\ufeffkana,kanji,meaning,pos,stars,note\r\nたべる,食べる,吃,verb2,3,\r\n',
  );
});

it.each([
  ['N3 生词', 'N3 生词.csv'],
  ['../N3/N2', '_._N3_N2.csv'],
  ['100%?', '100__.csv'],
])('names the file of %s %s', (title, expectedName) => {
  expect(buildCsvFileName(title)).toBe(expectedName);
});
