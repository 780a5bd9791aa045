import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { buildEntry, buildWiktionaryLine } from '../../../testing/entries';
import { setUpTestServer } from '../../../testing/test-server';
import { searchEntries } from '../search';
import { importWiktionaryFiles } from './import-files';

const { database } = await setUpTestServer([buildEntry('テレビ|', 'noun', '电视')]);
const directory = await mkdtemp(join(tmpdir(), 'wakaba-wiktionary-'));
const filePath = join(directory, 'records.jsonl');
afterAll(() => rm(directory, { recursive: true }));

async function importLines(lines: string[], onProgress = vi.fn()) {
  await writeFile(filePath, lines.join('\n'));
  return importWiktionaryFiles(database, [filePath], onProgress);
}

it('counts what it imports and what it skips', async () => {
  const line = buildWiktionaryLine('ラジオ', '收音机');

  const report = await importLines([line, line, '', '{', buildWiktionaryLine('猫', '猫')]);

  expect(report).toEqual({
    importedCount: 1,
    skippedCounts: { duplicate: 1, malformed: 1, noReading: 1, noMeaning: 0, otherLanguage: 0 },
  });
});

it('never replaces a built-in entry', async () => {
  await importLines([buildWiktionaryLine('テレビ', '电视接收机')]);

  expect(await searchEntries(database, 'テレビ')).toMatchObject([{ meaning: '电视' }]);
});

it('ranks an imported entry after the built-in ones', async () => {
  await importLines([buildWiktionaryLine('テロ', '恐怖活动')]);

  expect(await searchEntries(database, 'テ')).toMatchObject([{ kana: 'テレビ' }, { kana: 'テロ' }]);
});

it('updates an entry when the import is repeated', async () => {
  await importLines([buildWiktionaryLine('カメラ', '摄影机')]);

  await importLines([buildWiktionaryLine('カメラ', '照相机')]);

  expect(await searchEntries(database, 'カメラ')).toMatchObject([{ meaning: '照相机' }]);
});

it("keeps an earlier import's other entries", async () => {
  await importLines([buildWiktionaryLine('ピアノ', '钢琴')]);

  await importLines([buildWiktionaryLine('ギター', '吉他')]);

  expect(await searchEntries(database, 'ピアノ')).toHaveLength(1);
});

it('imports more entries than one batch holds', async () => {
  const lines = Array.from({ length: 1001 }, (_, index) => buildWiktionaryLine(`ん${index}`, '号'));

  expect((await importLines(lines)).importedCount).toBe(1001);
});

it('reports progress while it reads', async () => {
  const onProgress = vi.fn();

  await importLines(Array<string>(10_001).fill(' '), onProgress);

  expect(onProgress.mock.calls).toEqual([
    [filePath, 10_000],
    [filePath, 10_001],
  ]);
});

it('fails before it reads anything when a file is missing', async () => {
  const onProgress = vi.fn();
  await writeFile(filePath, '');

  const result = importWiktionaryFiles(database, [filePath, join(directory, 'none')], onProgress);

  await expect(result).rejects.toThrow('ENOENT');
  expect(onProgress).not.toHaveBeenCalled();
});
