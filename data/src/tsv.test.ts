import { expect, it } from 'vitest';
import { z } from 'zod';
import { createTemporaryDirectory } from './test-fixtures';
import { readTsvRows } from './tsv';

const rowSchema = z.object({ name: z.string().min(2, 'too short'), note: z.string() });

function readRows(text: string) {
  return readTsvRows(createTemporaryDirectory({ 'rows.tsv': text }), 'rows.tsv', rowSchema);
}

it('counts blank lines in a location', () => {
  expect(readRows('name\tnote\n\nab\tc\n')).toEqual([
    { name: 'ab', note: 'c', location: 'rows.tsv:3' },
  ]);
});

it('reads quotation marks literally', () => {
  expect(readRows('name\tnote\n"ab\tc"')).toMatchObject([{ name: '"ab', note: 'c"' }]);
});

it('reads a file with a byte order mark and CRLF', () => {
  expect(readRows('\ufeffname\tnote\r\nab\tc\r\n')).toMatchObject([{ name: 'ab', note: 'c' }]);
});

it('reads a missing last cell as empty', () => {
  expect(readRows('name\tnote\nab')).toMatchObject([{ note: '' }]);
});

it('rejects a header in another order', () => {
  expect(() => readRows('note\tname')).toThrow(
    'rows.tsv:1: expected the columns name, note, received note, name',
  );
});

it('reports every invalid row with its line', () => {
  expect(() => readRows('name\tnote\na\tb\nab\tc\td')).toThrow(
    'rows.tsv:2: name "a": too short\nrows.tsv:3: expected 2 cells, received 3',
  );
});
