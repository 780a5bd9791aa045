import { createWordbookInputSchema } from './wordbook';

const schema = createWordbookInputSchema(['N3 生词']);

it.each([
  ['  ', 'nameRequired'],
  ['词'.repeat(31), 'nameTooLong'],
  ['全部单词', 'nameReserved'],
  [' 全部單字', 'nameReserved'],
  ['n3 生词', 'nameTaken'],
  ['Ｎ３\u3000生词', 'nameTaken'],
])('rejects the name %j with %s', (name, expectedError) => {
  expect(schema.safeParse({ name, color: 'blue' }).error.issues[0].message).toBe(expectedError);
});

it('trims the name', () => {
  expect(schema.parse({ name: ' 旅行\u3000', color: 'blue' }).name).toBe('旅行');
});

it('counts a surrogate pair as one character', () => {
  expect(schema.safeParse({ name: '𠮷'.repeat(30), color: 'blue' }).success).toBe(true);
});
