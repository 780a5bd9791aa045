import { utf8toString } from '@exodus/bytes/utf8.js';
import { MAX_BACKUP_BYTES } from '@wakaba/contracts';
import { Deflate, Inflate } from 'pako';

import type { ProgressListener } from '../../models/backup/backup';
import { DocumentError, toDocumentError } from '../../models/backup/document-error';
import { yieldToEventLoop } from './event-loop';

/** Random ids make up most of the output, so higher levels cost time and save little. */
const COMPRESSION_LEVEL = 1;
const SLICE_BYTES = 64 * 1024;

/** Hermes has no workers, so this yields to the event loop after each of `chunks`. */
async function processChunks(
  stream: Deflate | Inflate,
  chunks: Uint8Array[],
  onProgress?: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  for (const [index, chunk] of chunks.entries()) {
    stream.push(chunk);
    onProgress?.((index + 1) / chunks.length);
    await yieldToEventLoop();
  }
  stream.push(new Uint8Array(), true);
  if (stream.err) throw new Error(`zlib failed with status ${stream.err}: ${stream.msg}`);
  return stream.result;
}

/** Returns the gzip file of the joined `textChunks`. */
export async function compressText(
  textChunks: string[],
  onProgress?: ProgressListener,
): Promise<ArrayBuffer> {
  const chunks = textChunks.map((text) => new TextEncoder().encode(text));
  const byteCount = chunks.reduce((count, chunk) => count + chunk.length, 0);
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new DocumentError(
      'tooLarge',
      `textChunks must total at most ${MAX_BACKUP_BYTES} bytes, received ${byteCount}`,
    );
  }
  const stream = new Deflate({ gzip: true, level: COMPRESSION_LEVEL });
  return (await processChunks(stream, chunks, onProgress)).buffer;
}

/** Throws a `DocumentError` unless `file` is a complete gzip file of UTF-8 text. */
export async function decompressText(
  file: ArrayBuffer,
  onProgress?: ProgressListener,
): Promise<string> {
  const chunks = Array.from({ length: Math.ceil(file.byteLength / SLICE_BYTES) }, (_, index) =>
    new Uint8Array(file).subarray(index * SLICE_BYTES, (index + 1) * SLICE_BYTES),
  );
  try {
    return utf8toString(await processChunks(new Inflate(), chunks, onProgress));
  } catch (error) {
    throw toDocumentError(error);
  }
}
