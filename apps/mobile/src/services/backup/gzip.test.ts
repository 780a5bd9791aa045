import { MAX_BACKUP_BYTES } from '@wakaba/contracts';
import { gunzipSync, gzipSync } from 'node:zlib';

import { compressText, decompressText } from './gzip';

/** Level 0 stores `content` verbatim, so that only the checksum reveals a changed byte. */
function createFile(content) {
  return Uint8Array.from(gzipSync(content, { level: 0 }));
}

it('writes a file that zlib reads', async () => {
  const file = await compressText(['食べる', '，吃']);

  expect(gunzipSync(new Uint8Array(file)).toString()).toBe('食べる，吃');
});

it('rejects text above the size limit before it compresses any', async () => {
  const onProgress = jest.fn();

  const compression = compressText(['a'.repeat(MAX_BACKUP_BYTES - 2), '吃'], onProgress);

  await expect(compression).rejects.toMatchObject({ failure: 'tooLarge' });
  expect(onProgress).not.toHaveBeenCalled();
});

it('decodes characters that span two slices', async () => {
  const text = '𠮟る'.repeat(50_000);

  expect(await decompressText(createFile(text).buffer)).toBe(text);
});

const FILE = createFile('a'.repeat(100));

it.each([
  ['is empty', new Uint8Array()],
  ['is not gzip', new TextEncoder().encode('<html>Sign in to this network</html>')],
  ['ends inside its content', FILE.slice(0, 60)],
  ['ends inside its trailer', FILE.slice(0, -1)],
  ['has a flipped bit', FILE.map((byte, index) => (index === 60 ? byte ^ 1 : byte))],
  ['is not UTF-8', createFile(Uint8Array.of(0xff, 0xfe))],
])('reports a file that %s as corrupt', async (_description, bytes) => {
  await expect(decompressText(bytes.buffer)).rejects.toMatchObject({ failure: 'corrupt' });
});
