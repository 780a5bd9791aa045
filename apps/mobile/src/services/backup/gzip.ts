import { crc32 } from '@exodus/bytes/crc.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { MAX_BACKUP_BYTES } from '@wakaba/contracts';
import { Gunzip, Gzip } from 'fflate';

import type { ProgressListener } from '../../models/backup/backup';
import { DocumentError, toDocumentError } from '../../models/backup/document-error';
import { yieldToEventLoop } from './event-loop';

// fflate's asynchronous functions need workers, which Hermes lacks, so its streams are fed in slices.

/** Random ids make up most of the output, so higher levels cost time and save little. */
const COMPRESSION_LEVEL = 1;
const SLICE_BYTES = 64 * 1024;
/** A gzip file ends with the CRC-32 and the length of its content, 4 bytes each. */
const TRAILER_BYTES = 8;

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns the gzip file of the joined `textChunks`. */
export async function compressText(
  textChunks: string[],
  onProgress?: ProgressListener,
): Promise<ArrayBuffer> {
  const encoder = new TextEncoder();
  const inputChunks = textChunks.map((text) => encoder.encode(text));
  const byteCount = countBytes(inputChunks);
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new DocumentError(
      'tooLarge',
      `textChunks must total at most ${MAX_BACKUP_BYTES} bytes, received ${byteCount}`,
    );
  }

  const outputChunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: COMPRESSION_LEVEL }, (chunk) => outputChunks.push(chunk));
  for (const [index, chunk] of inputChunks.entries()) {
    gzip.push(chunk, index === inputChunks.length - 1);
    onProgress?.((index + 1) / inputChunks.length);
    await yieldToEventLoop();
  }
  return concatenateBytes(outputChunks).buffer;
}

/** fflate does not verify the checksum, so a flipped bit would otherwise alter a word unnoticed. */
function assertChecksum(file: ArrayBuffer, content: Uint8Array): void {
  const expected = new DataView(file).getUint32(file.byteLength - TRAILER_BYTES, true);
  const actual = crc32(content);
  if (actual !== expected) throw new Error(`CRC-32 must be ${expected}, received ${actual}`);
}

/** Throws a `DocumentError` unless `file` is a complete gzip file of UTF-8 text. */
export async function decompressText(
  file: ArrayBuffer,
  onProgress?: ProgressListener,
): Promise<string> {
  const input = new Uint8Array(file);
  const outputChunks: Uint8Array[] = [];
  const gunzip = new Gunzip((chunk) => outputChunks.push(chunk));

  try {
    for (let start = 0; start < input.length; start += SLICE_BYTES) {
      const end = Math.min(start + SLICE_BYTES, input.length);
      gunzip.push(input.subarray(start, end), end === input.length);
      onProgress?.(end / input.length);
      await yieldToEventLoop();
    }
    const content = concatenateBytes(outputChunks);
    assertChecksum(file, content);
    return utf8toString(content);
  } catch (error) {
    throw toDocumentError(error);
  }
}
