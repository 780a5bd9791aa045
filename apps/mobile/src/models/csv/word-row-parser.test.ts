import { DEFAULT_COLUMNS } from './csv-columns';
import { parseWordRow } from './word-row-parser';

function parseLine(line: string, mapping = DEFAULT_COLUMNS) {
  const record = { rowNumber: 1, cells: line.split(','), hasUnclosedQuote: false };
  return parseWordRow(record, { mapping, delimiter: ',', headerCount: null });
}

it.each([
  [',経験,经验', 'kanaRequired'],
  [',テレビ,电视', 'kanaRequired'],
  ['学校,がっこう,学校', 'kanaContainsKanji'],
  ['gakkou,学校,学校', 'kanaInvalid'],
  ['くらべる,比べる', 'meaningRequired'],
  ['はたらく,?く,工作', 'lostCharacters'],
  ['おみやげ,お土?,特产', 'lostCharacters'],
  ['???,学校,学校', 'lostCharacters'],
  ['けいけん,経験,??', 'lostCharacters'],
  ['わふくすがた,和服姿,穿?和服', 'lostCharacters'],
  ['こげる,焦げる,焦，?', 'lostCharacters'],
  ['えき,,車站,,,東京?前', 'lostCharacters'],
  ['いいですか,,可以嗎?好不好', null],
  ['いくら,,多少錢?幾元?', null],
  ['みず,水,#N/A', 'formulaError'],
  ['#NAME?,,先生', 'formulaError'],
  ['おげんきですか,お元気ですか?,你好吗?', null],
  ['なに?,何?,什么?', null],
])('gives %s the error code %s', (line, code) => {
  expect(parseLine(line).code).toBe(code);
});

it("applies the word form's length limits", () => {
  expect(parseLine(`みず,水,${'水'.repeat(501)}`).code).toBe('meaningTooLong');
});

it.each([
  ['あめ①,雨,雨,,,第3课', 'あめ', '① 第3课'],
  ['こころ ③②,心,心', 'こころ', '③②'],
  ['みず[0],水,水', 'みず', '[0]'],
  ['ビタミンB1,,维生素', 'ビタミンB1', null],
])('splits %s into the kana %s and the note %s', (line, kana, note) => {
  expect(parseLine(line).word).toMatchObject({ kana, note });
});

it('drops a kanji that equals the kana without its accent mark', () => {
  expect(parseLine('テレビ①,テレビ,电视').word.kanji).toBeNull();
});

it.each(['-', '——', '／', '×'])('reads %s in the kanji column as no kanji', (mark) => {
  expect(parseLine(`テレビ,${mark},电视`).word.kanji).toBeNull();
});

it('keeps the kanji 一, which looks like a dash', () => {
  expect(parseLine('いち,一,一').word.kanji).toBe('一');
});

it('requires a reading for a written word with kanji', () => {
  expect(parseLine('宿題,作业', ['word', 'meaning']).code).toBe('kanaRequired');
});

it.each([
  ['みず,水,水,句型,9', { unknownPosLabel: '句型', hasInvalidStars: true }],
  ['みず,水,水,,', { unknownPosLabel: null, hasInvalidStars: false }],
])('applies the defaults to %s and reports %j', (line, expectedReport) => {
  expect(parseLine(line)).toMatchObject({ word: { pos: 'other', stars: 3 }, ...expectedReport });
});

it('keeps a leading apostrophe that escapes no formula', () => {
  expect(parseLine("かれら,彼ら,'em").word.meaning).toBe("'em");
});
