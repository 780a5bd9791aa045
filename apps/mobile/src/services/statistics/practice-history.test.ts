import { createTestLibrary, insertWord, insertWords, TEST_TIME } from '../../../testing/factories';
import { insertSession } from '../../../testing/practice-history';
import { deleteWords } from '../word/words';
import { findSessionDetail, listSessions, SESSION_PAGE_SIZE } from './practice-history';

describe('listSessions', () => {
  it('lists the latest start time first', async () => {
    const library = await createTestLibrary();
    await insertSession(library, { id: 'newer', startedAt: TEST_TIME });
    await insertSession(library, { id: 'older', startedAt: TEST_TIME - 1 });

    expect(await listSessions(library)).toMatchObject([{ id: 'newer' }, { id: 'older' }]);
  });

  it('pages through equal start times without a gap or a repeat', async () => {
    const library = await createTestLibrary();
    const expectedIds = [];
    for (let index = 0; index < SESSION_PAGE_SIZE + 5; index += 1) {
      expectedIds.unshift((await insertSession(library)).id);
    }

    const pages = [await listSessions(library), await listSessions(library, SESSION_PAGE_SIZE)];

    expect(pages.flat().map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('findSessionDetail', () => {
  it('returns null for an unknown sessionId', async () => {
    expect(await findSessionDetail(await createTestLibrary(), 'unknown')).toBeNull();
  });

  it('keeps the order of the answers when the clock was set back between them', async () => {
    const library = await createTestLibrary();
    const [firstWord, secondWord] = await insertWords(library);
    const session = await insertSession(library, {
      answers: [
        { wordId: secondWord.id, at: TEST_TIME },
        { wordId: firstWord.id, at: TEST_TIME - 1000 },
      ],
    });

    const { answers } = await findSessionDetail(library, session.id);

    expect(answers.map(({ word }) => word.kanji)).toEqual(['図書館', '食べる']);
  });

  it('excludes the answers of other practice sessions', async () => {
    const library = await createTestLibrary();
    const session = await insertSession(library);
    await insertSession(library);

    expect((await findSessionDetail(library, session.id)).answers).toHaveLength(1);
  });

  it('keeps the score and the answers of a deleted word', async () => {
    const library = await createTestLibrary();
    const { id: wordId } = await insertWord(library);
    const session = await insertSession(library, {
      answers: [{ wordId, isCorrect: false, answerText: 'のむ' }, { wordId }],
    });

    await deleteWords(library, [wordId]);

    expect(await findSessionDetail(library, session.id)).toMatchObject({
      answeredCount: 2,
      correctCount: 1,
      answers: [
        { word: null, isCorrect: false, answerText: 'のむ' },
        { word: null, isCorrect: true },
      ],
    });
  });
});
