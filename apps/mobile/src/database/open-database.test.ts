import { createTestLibrary, insertWord } from '../../testing/factories';

it.each([{ stars: 0 }, { stars: 6 }, { pos: 'pronoun' }, { meaning: '' }, { correctCount: 1 }])(
  'refuses a word with %j',
  async (overrides) => {
    const library = await createTestLibrary();

    await expect(insertWord(library, overrides)).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_CHECK',
    });
  },
);

it('enforces foreign keys', async () => {
  const { database } = await createTestLibrary();

  const insertion = database
    .insertInto('wordbookWords')
    .values({ wordbookId: 'a', wordId: 'b' })
    .execute();

  await expect(insertion).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
});
