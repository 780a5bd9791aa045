import { deriveWordbookName } from './csv-file';

it.each([
  ['N3 生词.csv', 'N3 生词'],
  ['第1.2课.TXT', '第1.2课'],
  [`${'词'.repeat(31)}.csv`, '词'.repeat(30)],
  ['全部单词.csv', null],
  ['.csv', null],
  ['msf:1000000034', null],
])('derives from %s the wordbook name %s', (fileName, expectedName) => {
  expect(deriveWordbookName(fileName)).toBe(expectedName);
});
