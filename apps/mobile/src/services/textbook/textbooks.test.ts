import { createTestLibrary } from '../../../testing/factories';
import { listSelectedWords } from '../../models/textbook/textbook-selection';
import { importWords } from '../word-import/import-words';
import { listVolumes, loadVolume } from './textbooks';

it.each(listVolumes('zh-Hans'))(
  'imports as many words of $id as the catalog states',
  async ({ id, wordbookName, wordCount }) => {
    const { lessons } = loadVolume(id, 'zh-Hans');
    const selectedIds = new Set(lessons.flatMap((lesson) => lesson.words).map((word) => word.id));

    const report = await importWords(await createTestLibrary(), {
      words: listSelectedWords(lessons, selectedIds),
      target: { name: wordbookName, isTextbook: true },
    });

    expect(report).toMatchObject({ addedCount: wordCount, skippedCount: 0 });
  },
);

it.each([
  ['zh-Hans', '图书馆'],
  ['zh-Hant', '圖書館'],
])('loads the %s meaning with the Japanese spelling unchanged', (locale, meaning) => {
  const words = loadVolume('jlpt-n5', locale).lessons.flatMap((lesson) => lesson.words);

  expect(words.find((word) => word.kana === 'としょかん')).toMatchObject({
    kanji: '図書館',
    meaning,
  });
});

it('rejects a volume that is not in the catalog', () => {
  expect(() => loadVolume('jlpt-n6', 'zh-Hans')).toThrow('received jlpt-n6');
});
