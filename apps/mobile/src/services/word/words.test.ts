import { createTestLibrary, insertWord, insertWords } from '../../../testing/factories';
import { listWordbookIdsOfWord } from '../wordbook/wordbook-links';
import { createWordbook } from '../wordbook/wordbooks';
import { countWords } from './word-list';
import { deleteWords, findDuplicateWord, findWord, setWordStars, updateWord } from './words';

const EDITED_INPUT = {
  kana: 'のむ',
  kanji: '飲む',
  meaning: '喝',
  pos: 'verb1',
  stars: 2,
  note: null,
};

it.each([
  [{ kana: 'ガス', kanji: null }, { kana: 'ｶﾞｽ', kanji: null }, true],
  [{ kana: 'たべる', kanji: '食べる' }, { kana: '\u3000たべる', kanji: '食べる\u3000' }, true],
  [{ kana: 'はし', kanji: '橋' }, { kana: 'はし', kanji: '箸' }, false],
])('with %j stored, reports %j as a duplicate: %s', async (storedWord, spelling, isDuplicate) => {
  const library = await createTestLibrary();
  await insertWord(library, storedWord);

  expect((await findDuplicateWord(library, spelling)) !== null).toBe(isDuplicate);
});

it('finds an edited word by its new text only', async () => {
  const library = await createTestLibrary();
  const word = await insertWord(library);

  await updateWord(library, word.id, EDITED_INPUT, []);

  expect(await countWords(library, { searchQuery: 'nomu' })).toBe(1);
  expect(await countWords(library, { searchQuery: 'taberu' })).toBe(0);
});

it('keeps the practice counters of an edited word', async () => {
  const library = await createTestLibrary();
  const word = await insertWord(library, { correctCount: 2, attemptCount: 3 });

  await updateWord(library, word.id, EDITED_INPUT, []);

  expect(await findWord(library, word.id)).toMatchObject({ correctCount: 2, attemptCount: 3 });
});

it('sets the stars of the given words only', async () => {
  const library = await createTestLibrary();
  const [first, second] = await insertWords(library);

  await setWordStars(library, [first.id, second.id], 5);

  expect(await countWords(library, { stars: [5] })).toBe(2);
});

it('removes the links of a deleted word', async () => {
  const library = await createTestLibrary();
  const wordbook = await createWordbook(library, { name: '旅行' });
  const word = await insertWord(library, { wordbookIds: [wordbook.id] });

  await deleteWords(library, [word.id]);

  expect(await listWordbookIdsOfWord(library, word.id)).toEqual([]);
});
