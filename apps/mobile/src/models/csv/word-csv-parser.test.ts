import { parseWordCsv } from './word-csv-parser';

const WATER = { kana: 'みず', kanji: '水', meaning: '水', pos: 'other', stars: 3, note: null };
const MOUNTAIN = { ...WATER, kana: 'やま', kanji: '山', meaning: '山' };

function listErrors(text: string) {
  return parseWordCsv(text).errors.map(({ rowNumber, code }) => [rowNumber, code]);
}

describe('file layout', () => {
  it.each([
    ['CR line ends', 'みず,水,水\rやま,山,山'],
    ['mixed line ends', 'kana,kanji,meaning\r\nみず,水,水\nやま,山,山\r'],
    ['tabs', 'みず\t水\t水\nやま\t山\t山'],
    ['padded quoted cells', ' "みず" , "水",\u3000水\nやま, 山 , "山" '],
    ['trailing delimiters', 'kana,kanji,meaning\nみず,水,水,\nやま,山,山,,'],
    ['a sep= line', 'sep=;\nみず;水;水\nやま;山;山'],
    ['comment lines', '# 第一课, "名词\nみず,水,水\n#第二课\nやま,山,山'],
    ['a title with another delimiter', 'N5,N4,N3\n假名;汉字;释义\nみず;水;水\nやま;山;山'],
    ['a column named #', '#,释义,假名,汉字\n#1,水,みず,水\n#2,山,やま,山'],
    ['remarks in headers', '假名（必填）,ＫＡＮＪＩ,*釋義\nみず,水,水\nやま,山,山'],
    ['Japanese headers', 'ふりがな,単語,意味\nみず,水,水\nやま,山,山'],
    ['a repeated header', '假名,汉字,释义\nみず,水,水\n\ufeff假名,汉字,释义\nやま,山,山'],
    ['a header sorted below a word', 'みず,水,水\n假名,汉字,释义\nやま,山,山'],
    ['invisible characters', 'みず\0,水\u200b,水\nやま,山,山'],
    ['an Anki separator', '#separator:Pipe\nみず|水|水\nやま|山|山'],
    ['capitalized directives', '#HTML:True\n#Columns:单词,释义\n水[みず],<b>水</b>\n山[やま],山'],
    ['Anki tags', '#columns:Front\tBack\n#tags column:3\n水[みず]\t水\tN5\n山[やま]\t山\tN5'],
    [
      'an Anki export saved by a spreadsheet',
      '"#separator:tab",\n"#html:true",\n"#columns:单词","释义"\n水[みず],<b>水</b>\n山[やま],山',
    ],
  ])('reads a file with %s', (_, text) => {
    expect(parseWordCsv(text)).toMatchObject({ words: [WATER, MOUNTAIN], errors: [] });
  });

  it.each([
    ['たべる,食べる,吃;食用;生活;过活', '吃;食用;生活;过活'],
    ['たべる;食べる;吃,食用,生活,过活', '吃,食用,生活,过活'],
  ])('does not take the punctuation in %s for the delimiter', (text, meaning) => {
    expect(parseWordCsv(text).words).toMatchObject([{ meaning }]);
  });

  it('does not take a word whose cells are column names for a header', () => {
    expect(parseWordCsv('かんじ,漢字,汉字,名,3,备注').words).toHaveLength(1);
  });

  it('ignores unknown columns and the second column of a field', () => {
    const { columns } = parseWordCsv('课,假名,中文,Meaning\n1,みず,水,water');

    expect(columns.map((column) => column.field)).toEqual([null, 'kana', 'meaning', null]);
  });

  it('prefers columnMapping to the header', () => {
    const { words } = parseWordCsv('假名,汉字,释义\n水,みず,水', ['kanji', 'kana', 'meaning']);

    expect(words).toEqual([WATER]);
  });

  it('numbers rows as a spreadsheet does', () => {
    expect(listErrors('#deck:N5\n\nみず,水,"水\n凉水"\nやま,山,')).toEqual([
      [4, 'meaningRequired'],
    ]);
  });
});

describe('limits', () => {
  it.each([
    [10_000, null],
    [10_001, 'tooManyRows'],
    [0, 'empty'],
  ])('gives %d data rows the file error %s', (rowCount, fileError) => {
    const text = `假名,汉字,释义\n${'みず,水,水\n,,\n'.repeat(rowCount)}`;

    expect(parseWordCsv(text).fileError).toBe(fileError);
  });

  it('rejects a file whose later rows were not read', () => {
    const text = `假名,释义\nみず,水\n${'假名,释义\n'.repeat(30_000)}やま,山`;

    expect(parseWordCsv(text).fileError).toBe('tooManyRows');
  });

  it('rejects text beyond column 100', () => {
    expect(parseWordCsv('みず,'.repeat(101)).fileError).toBe('tooManyColumns');
  });

  it('accepts any number of empty columns', () => {
    expect(parseWordCsv(`みず,水,水${','.repeat(16_000)}`).words).toEqual([WATER]);
  });

  it('accepts a sheet that ends with a million blank rows', () => {
    expect(parseWordCsv(`みず,水,水\r\n${',,\r\n'.repeat(1_000_000)}`).words).toEqual([WATER]);
  });
});

describe('quotes and delimiters inside cells', () => {
  it.each([
    ['the end of the file', 'みず,水,水\nやま,山,山'],
    ['a quoted cell', 'みず,水,水\nやま,"山",山'],
  ])('keeps the rows between an unclosed quote and %s', (_, laterRows) => {
    expect(parseWordCsv(`えき,駅,"车站\n${laterRows}`)).toMatchObject({
      words: [WATER, MOUNTAIN],
      errors: [{ rowNumber: 1, code: 'unclosedQuote' }],
    });
  });

  it('keeps paired quotes at the start of an unquoted cell', () => {
    expect(parseWordCsv('めしあがる,,"吃"的敬语').words[0].meaning).toBe('"吃"的敬语');
  });

  it.each([
    ['えき,駅,"车站\nみず,水,水\nインチ,,1"', 1, 'mergedRows'],
    ['\'-さん,,"先生', 1, 'unclosedQuote'],
    ['假名,释义\nたべる,吃,食用', 2, 'extraCells'],
    ['たべる,食べる,吃,食用,verb2,4,', 1, 'extraCells'],
    ['たべる，食べる，吃', 1, 'singleColumn'],
  ])('reports %j in row %d as %s', (text, rowNumber, code) => {
    expect(listErrors(text)).toEqual([[rowNumber, code]]);
  });
});

describe('markup', () => {
  it('removes it under #html:true', () => {
    const row =
      '<ruby>雨<rt>あめ</rt></ruby>\t<div>雨&amp;雪</div><div>下雨&nbsp;</div>[sound:a.mp3]';

    expect(parseWordCsv(`#html:true\n#columns:单词\t释义\n${row}`).words).toMatchObject([
      { kana: 'あめ', kanji: '雨', meaning: '雨&雪\n下雨' },
    ]);
  });

  it.each(['', '#html:false\n'])('keeps it under %j', (directive) => {
    const meaning = '<b>雨</b>&amp;[sound:a.mp3]';

    expect(parseWordCsv(`${directive}あめ,雨,${meaning}`).words).toMatchObject([{ meaning }]);
  });
});
