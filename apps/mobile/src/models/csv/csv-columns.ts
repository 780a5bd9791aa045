import { isKanaText, normalizeSearchText } from '@wakaba/japanese';

import { MAX_COLUMN_COUNT } from './csv-file';

/** `word` is the word as written, with an optional reading: 宿題（しゅくだい）. */
export const CSV_FIELDS = ['word', 'kana', 'kanji', 'meaning', 'pos', 'stars', 'note'] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

/** The field of each column, by column index. Null ignores the column. */
export type ColumnMapping = readonly (CsvField | null)[];

/** The columns of a file without a header, and of an exported file. */
export const DEFAULT_COLUMNS = ['kana', 'kanji', 'meaning', 'pos', 'stars', 'note'] as const;

/** In the form that `normalizeHeader` returns, where 讀音 is 读音 and メモ is めも. */
const HEADER_NAMES: Record<CsvField, string> = {
  word: `word words vocab vocabulary expression term japanese front 单词 单字 生词 词汇 词语 语汇
    词条 单语 日语 日文 日本语 日语单词 日文单词 日语单字 日文单字 正面`,
  kana: `kana reading hiragana furigana pronunciation 假名 平假名 读音 读法 发音 注音 假名读音
    日语假名 日文假名 读み 读み方 かな よみ ふりがな ひらがな`,
  kanji: 'kanji 汉字 日语汉字 日文汉字 汉字写法 写法 表记',
  meaning: `meaning meanings definition translation chinese back 释义 意思 含义 词义 字义 解释 翻译
    中文 汉语 中译 中文意思 中文释义 中文翻译 中文解释 中文含义 意味 中国语 背面`,
  pos: 'pos partofspeech 词性 词类 品词',
  stars: 'stars star rating importance 星级 星等 星数 重要程度 重要度 重要性',
  note: 'note notes memo comment comments remark remarks 笔记 备注 注释 附注 备考 めも',
};

const FIELDS_BY_HEADER = new Map(
  CSV_FIELDS.flatMap((field) => HEADER_NAMES[field].split(/\s+/).map((name) => [name, field])),
);
const MAX_HEADER_LENGTH = 50;

/** Folds script, width and case, and drops remarks: 釋義（必填） becomes 释义. */
function normalizeHeader(header: string): string {
  return normalizeSearchText(header).replace(/\(.*\)|[\s_*:【】[\]-]/g, '');
}

function findField(header: string): CsvField | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  return FIELDS_BY_HEADER.get(normalizeHeader(header));
}

/** Where two headers name the same field, the first column supplies it. */
export function mapHeaders(headers: readonly string[]): ColumnMapping {
  return headers
    .map(findField)
    .map((field, index, fields) => (field && fields.indexOf(field) === index ? field : null));
}

/** A header names at least two fields. So can a word, but its row starts with its reading. */
export function isHeaderRow(cells: readonly string[]): boolean {
  const mapping = mapHeaders(cells.slice(0, MAX_COLUMN_COUNT));
  if (isKanaText(cells[0] ?? '')) return mapping[0] === 'kana' && mapping.includes('meaning');
  return mapping.filter(Boolean).length >= 2;
}

/** Gives `field` to a column. The column that had `field` receives that column's former field. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: CsvField | null,
): ColumnMapping {
  const formerField = mapping[columnIndex] ?? null;
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return field !== null && currentField === field ? formerField : currentField;
  });
}
