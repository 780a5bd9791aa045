import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';
import { buildUpload } from '../../testing/client';
import { readDocumentSummary } from './document-summary';

const directory = await mkdtemp(join(tmpdir(), 'wakaba-summary-'));
afterAll(() => rm(directory, { recursive: true }));

const DOCUMENT = '{"words":[],"appVersion":"1.0.0","formatVersion":1,"note":"?"}';

async function summarizeUpload(upload: Buffer) {
  const filePath = join(directory, 'upload.json.gz');
  await writeFile(filePath, upload);
  return readDocumentSummary(filePath);
}

it('accepts an empty library, with its keys in any order', async () => {
  expect(await summarizeUpload(gzipSync(DOCUMENT))).toEqual({ wordCount: 0, appVersion: '1.0.0' });
});

it('reads only the top level of the document', async () => {
  const nested = { words: [1, 2, 3], appVersion: 'nested' };
  const upload = buildUpload({ words: [nested, nested], wordbooks: [nested], settings: nested });

  expect(await summarizeUpload(upload)).toEqual({ wordCount: 2, appVersion: '1.0.0' });
});

it('accepts a format version newer than the server', async () => {
  await expect(summarizeUpload(buildUpload({ formatVersion: 99 }))).resolves.toBeDefined();
});

it('does not blame the document for a file that cannot be read', async () => {
  const summary = readDocumentSummary(join(directory, 'missing.json.gz'));

  await expect(summary).rejects.toMatchObject({ code: 'ENOENT' });
});

it.each([
  ['no content', gzipSync('')],
  ['an array at the top level', gzipSync(`[${DOCUMENT}]`)],
  ['a second document', gzipSync(DOCUMENT + DOCUMENT)],
  ['no closing brace', gzipSync(DOCUMENT.slice(0, -1))],
  ['invalid UTF-8', gzipSync(Buffer.from(DOCUMENT.replace('?', '\xff'), 'latin1'))],
  ['deep nesting', gzipSync(DOCUMENT.replace('[]', '['.repeat(99) + ']'.repeat(99)))],
  ['a string of 2 MB', buildUpload({ note: 'a'.repeat(2_000_000) })],
  ['no words', buildUpload({ words: undefined })],
  ['words that are not an array', buildUpload({ words: { length: 3 } })],
  ['a fractional format version', buildUpload({ formatVersion: 1.5 })],
  ['a numeric app version', buildUpload({ appVersion: 1 })],
  ['a NUL in the app version', buildUpload({ appVersion: '1\0' })],
])('rejects a document with %s', async (_description, upload) => {
  await expect(summarizeUpload(upload)).rejects.toMatchObject({ code: 'invalid_backup' });
});
