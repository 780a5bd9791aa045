import { createReadStream } from 'node:fs';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { TextDecoder } from 'node:util';
import { createGunzip } from 'node:zlib';
import { backupVersionsSchema } from '@wakaba/contracts';
import { parser, type Token } from 'stream-json/parser.js';
import { z } from 'zod';
import { ApiError } from '../http/api-error';

/** The parser holds one scalar and the stack of open containers; these limits bound both. */
const PARSER_OPTIONS = { streamValues: false, maxPackedLength: 1_000_000, maxDepth: 32 };

const summarySchema = backupVersionsSchema.extend({
  words: z.object({ length: z.int() }, 'Expected an array'),
});

export type DocumentSummary = { wordCount: number; appVersion: string };

/** Keeps the top-level fields of `summarySchema` from a token stream. An array keeps only its length. */
class FieldCollector extends Writable {
  readonly fields: Record<string, unknown> = {};
  private depth = 0;
  private currentKey = '';
  private currentArray = { length: 0 };

  constructor() {
    super({ objectMode: true });
  }

  override _write(token: Token, _encoding: string, callback: () => void): void {
    if (token.name === 'endObject' || token.name === 'endArray') {
      this.depth--;
    } else if (token.name === 'keyValue') {
      if (this.depth === 1) this.currentKey = token.value;
    } else {
      if (this.depth === 1) this.collectField(token);
      if (this.depth === 2) this.currentArray.length++;
      if (token.name === 'startObject' || token.name === 'startArray') this.depth++;
    }
    callback();
  }

  private collectField(token: Token): void {
    this.currentArray = { length: 0 };
    if (!Object.hasOwn(summarySchema.shape, this.currentKey)) return;
    if (token.name === 'startArray') this.fields[this.currentKey] = this.currentArray;
    else if (token.name === 'stringValue') this.fields[this.currentKey] = token.value;
    else if (token.name === 'numberValue') this.fields[this.currentKey] = Number(token.value);
    else this.fields[this.currentKey] = null;
  }
}

async function* decodeUtf8(chunks: AsyncIterable<Buffer>): AsyncIterable<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

/** Streams the gzipped document at `filePath`, and throws `invalid_backup` unless it is complete. */
export async function readDocumentSummary(filePath: string): Promise<DocumentSummary> {
  const collector = new FieldCollector();
  try {
    const tokenizer = parser.asStream(PARSER_OPTIONS);
    await pipeline(createReadStream(filePath), createGunzip(), decodeUtf8, tokenizer, collector);
  } catch (error) {
    // A failed system call is a fault of the disk, not of the document.
    if (!(error instanceof Error) || 'syscall' in error) throw error;
    throw new ApiError('invalid_backup', `The document is not valid JSON: ${error.message}`);
  }

  const result = summarySchema.safeParse(collector.fields);
  if (!result.success) throw new ApiError('invalid_backup', z.prettifyError(result.error));
  return { wordCount: result.data.words.length, appVersion: result.data.appVersion };
}
