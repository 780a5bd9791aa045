import { open, type FileHandle } from 'node:fs/promises';
import { Writable, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { MAX_BACKUP_BYTES } from '@wakaba/contracts';
import { ApiError } from '../http/api-error';

/** Invalid gzip data, gzip data that ends before the body does, or a client that disconnected. */
const BODY_ERROR_CODE = /^(Z_|ABORT_ERR|ERR_STREAM_PREMATURE_CLOSE|ECONNRESET)/;

async function* limitSize(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > MAX_BACKUP_BYTES) {
      throw new ApiError('payload_too_large', `The backup exceeds ${MAX_BACKUP_BYTES} bytes`);
    }
    yield chunk;
  }
}

async function* copyToFile(body: Readable, file: FileHandle): AsyncIterable<Buffer> {
  try {
    // Destroying `body` would close the socket before the client has the error response.
    for await (const chunk of limitSize(body.iterator({ destroyOnReturn: false }))) {
      await file.appendFile(chunk);
      yield chunk;
    }
  } finally {
    // Phones read the response only after they have sent the whole body, so the rest is discarded.
    body.resume();
  }
}

function isBodyError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && BODY_ERROR_CODE.test(String(error.code));
}

/**
 * Writes the gzipped `body` to `filePath` while it checks the checksum and the decompressed size.
 * The JSON is parsed in a later pass, which is several times slower and would delay a 413.
 */
export async function receiveUpload(body: Readable, filePath: string): Promise<void> {
  const file = await open(filePath, 'ax', 0o600);
  const discardStream = new Writable({ write: (_chunk, _encoding, callback) => callback() });
  const gunzip = createGunzip();
  try {
    await pipeline(copyToFile(body, file), gunzip, limitSize, discardStream);
    // zlib stops without an error at zeros after the gzip trailer.
    if (gunzip.bytesWritten !== (await file.stat()).size) {
      throw new ApiError('invalid_backup', 'The body continues after the end of the gzip file');
    }
  } catch (error) {
    if (!isBodyError(error)) throw error;
    throw new ApiError('invalid_backup', `The body is not a complete gzip file: ${error.message}`);
  } finally {
    await file.close();
  }
}
