import { createTestLibrary, insertWord, insertWords, TEST_TIME } from '../../../testing/factories';
import { seedWordbooks } from '../../../testing/wordbooks';
import { serializeSnapshot, watchSnapshotSchema } from '../../models/watch/watch-snapshot';
import { createWordbook } from '../wordbook/wordbooks';
import { readSnapshotContent } from './snapshot-content';

async function readSnapshot(library, locale = 'zh-Hans') {
  const json = serializeSnapshot(await readSnapshotContent(library, locale), 7);
  return watchSnapshotSchema.parse(JSON.parse(json));
}

it('builds a valid snapshot of an empty library', async () => {
  const snapshot = await readSnapshot(await createTestLibrary());

  expect(snapshot).toMatchObject({ version: 1, sequence: 7, words: [], wordbooks: [] });
});

it('includes only the fields that the watch shows', async () => {
  const library = await createTestLibrary();
  const fields = { kana: 'コンビニ', kanji: null, meaning: '便利店', pos: 'noun', stars: 4 };
  await insertWord(library, { ...fields, note: '车站旁边那家', attemptCount: 3 });

  expect((await readSnapshot(library)).words).toEqual([{ id: 1, ...fields }]);
});

it('lists the newest words first, and words of one import in the order added', async () => {
  const library = await createTestLibrary();
  await insertWords(library, [
    { kana: 'あ', createdAt: TEST_TIME - 1 },
    { kana: 'う', createdAt: TEST_TIME },
    { kana: 'い', createdAt: TEST_TIME },
  ]);

  const { words } = await readSnapshot(library);

  expect(words.map((word) => word.kana)).toEqual(['う', 'い', 'あ']);
});

it('refers from each wordbook to its words', async () => {
  const library = await createTestLibrary();
  await seedWordbooks(library);
  await createWordbook(library, { name: '敬语' });

  const { words, wordbooks } = await readSnapshot(library);
  const kanjiByWordbook = wordbooks.map(({ name, wordIds }) => [
    name,
    words.filter((word) => wordIds.includes(word.id)).map((word) => word.kanji),
  ]);

  expect(Object.fromEntries(kanjiByWordbook)).toEqual({
    旅行: ['食べる', '図書館'],
    日剧: ['図書館', '静か'],
    敬语: [],
  });
});

it.each(['"引号" \\ 反斜杠', '第一行\n第二行\t\u0001', '{"stars":5}', '[1]', 'null', '𠮷 🍣'])(
  'keeps the text %j as it is',
  async (text) => {
    const library = await createTestLibrary();
    await insertWord(library, { meaning: text });
    await createWordbook(library, { name: text });

    expect(await readSnapshot(library)).toMatchObject({
      words: [{ meaning: text }],
      wordbooks: [{ name: text }],
    });
  },
);

it.each([
  ['zh-Hans', '全部单词', '名词'],
  ['zh-Hant', '全部單字', '名詞'],
])('carries the interface text in %s', async (locale, allWords, noun) => {
  expect(await readSnapshot(await createTestLibrary(), locale)).toMatchObject({
    locale,
    labels: { allWords, partsOfSpeech: { noun } },
  });
});
