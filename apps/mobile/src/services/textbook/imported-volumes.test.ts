import { createTestLibrary, insertWord } from '../../../testing/factories';
import { importLesson, TEST_VOLUME } from '../../../testing/textbooks';
import { listWordIds } from '../word/word-list';
import { addWordsToWordbook } from '../wordbook/wordbook-links';
import {
  createWordbook,
  deleteWordbook,
  mergeWordbooks,
  updateWordbook,
} from '../wordbook/wordbooks';
import { findLastImportedLesson, getVolumeStatus } from './imported-volumes';
import { loadVolume } from './textbooks';

async function findLastTargetName(library) {
  return (await getVolumeStatus(library, TEST_VOLUME.id)).lastTarget?.name;
}

it('reports a manually added word as existing, and not as an import', async () => {
  const library = await createTestLibrary();
  const { duplicateKey } = await insertWord(library);

  expect(await getVolumeStatus(library, TEST_VOLUME.id)).toEqual({
    existingKeys: new Set([duplicateKey]),
    lastLessonNo: null,
    lastTarget: null,
  });
});

it('finds the lesson imported last, from any volume', async () => {
  const library = await createTestLibrary();
  await importLesson(library, 9);
  await importLesson(library, 2, { volume: loadVolume('jlpt-n4', 'zh-Hans') });

  expect(await findLastImportedLesson(library)).toEqual({ volumeId: 'jlpt-n4', lessonNo: 2 });
});

it('ignores a later import from another volume', async () => {
  const library = await createTestLibrary();
  await importLesson(library, 9);
  await importLesson(library, 2, { volume: loadVolume('jlpt-n5', 'zh-Hans') });

  expect(await getVolumeStatus(library, TEST_VOLUME.id)).toMatchObject({
    lastLessonNo: 9,
    lastTarget: { name: '标日初级上' },
  });
});

describe('lastTarget', () => {
  it('follows a renamed wordbook', async () => {
    const library = await createTestLibrary();
    const { wordbook } = await importLesson(library, 1);

    await updateWordbook(library, wordbook.id, { name: '日语课', color: 'blue' });

    expect(await findLastTargetName(library)).toBe('日语课');
  });

  it('follows a merged wordbook', async () => {
    const library = await createTestLibrary();
    const { wordbook } = await importLesson(library, 1);
    const target = await createWordbook(library, { name: '日语课' });

    await mergeWordbooks(library, { sourceId: wordbook.id, targetId: target.id });

    expect(await findLastTargetName(library)).toBe('日语课');
  });

  it('is the target of the last import, not the largest one', async () => {
    const library = await createTestLibrary();
    await importLesson(library, 1);
    await importLesson(library, 2);

    await importLesson(library, 3, { name: '第二周' });

    expect(await findLastTargetName(library)).toBe('第二周');
  });

  it('is unchanged when the words are copied to another wordbook', async () => {
    const library = await createTestLibrary();
    const dictation = await createWordbook(library, { name: '听写' });
    await importLesson(library, 1);

    await addWordsToWordbook(library, dictation.id, await listWordIds(library, {}));

    expect(await findLastTargetName(library)).toBe('标日初级上');
  });

  it('is not a wordbook that has only a few words of a deleted target', async () => {
    const library = await createTestLibrary();
    const { wordbook } = await importLesson(library, 1);
    const mistakes = await createWordbook(library, { name: '总是记错' });
    await addWordsToWordbook(library, mistakes.id, (await listWordIds(library, {})).slice(0, 3));

    await deleteWordbook(library, wordbook.id);

    expect(await findLastTargetName(library)).toBeUndefined();
  });
});
