import { generateWords } from '@wakaba/dev/library/generated-words';

import { buildNewWord, createTestLibrary, TEST_TIME } from '../../testing/factories';
import { buildNewWordRow } from '../services/word/word-rows';
import { insertRows } from './bulk';

it('inserts rows in order across several batches', async () => {
  const { database } = await createTestLibrary();
  const rows = generateWords(2500).map((word, index) =>
    buildNewWordRow(word, `id-${index}`, TEST_TIME),
  );

  await insertRows(database, 'words', rows);

  const storedRows = await database.selectFrom('words').select('id').orderBy('sequence').execute();
  expect(storedRows.map(({ id }) => id)).toEqual(rows.map(({ id }) => id));
});

it.each(['123', 'null', '["a"]', '"quoted"\\\n', "'); drop table words; --", '𠮷野家'])(
  'stores the text %j unchanged',
  async (meaning) => {
    const { database } = await createTestLibrary();

    await insertRows(database, 'words', [
      buildNewWordRow(buildNewWord({ meaning }), 'id', TEST_TIME),
    ]);

    expect(await database.selectFrom('words').select('meaning').execute()).toEqual([{ meaning }]);
  },
);
