import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { TextDecoder } from 'node:util';
import { createGunzip } from 'node:zlib';
import { backupVersionsSchema } from '@wakaba/contracts';
import { getManyValues, none } from 'stream-chain';
import { jsonParser, type Token, type TokenSource } from 'stream-json/parser.js';
import { z } from 'zod';
import { ApiError } from '../http/api-error';

/** The parser holds one scalar and the stack of open containers; these limits bound both. */
const PARSER_OPTIONS = { streamValues: false, maxPackedLength: 1_000_000, maxDepth: 32 };
/** Each chunk is a round trip to zlib's thread, which is slow at the default of 16 kB. */
const GUNZIP_OPTIONS = { chunkSize: 64 * 1024 };

const summarySchema = backupVersionsSchema.extend({
  words: z.object({ length: z.int() }, 'Expected an array'),
});

type DocumentSummary = { wordCount: number; appVersion: string };
/** `none` is the end of the input as an argument, and the absence of tokens as a result. */
type Parser = (text: string | typeof none) => ReturnType<TokenSource>;

/** Keeps the top-level fields of `summarySchema` from a token stream. An array keeps only its length. */
class FieldCollector {
  readonly fields: Record<string, unknown> = {};
  private depth = 0;
  private currentKey = '';
  private currentArray = { length: 0 };

  addToken(token: Token): void {
    if (token.name === 'endObject' || token.name === 'endArray') {
      this.depth--;
    } else if (token.name === 'keyValue') {
      if (this.depth === 1) this.currentKey = token.value;
    } else {
      if (this.depth === 1) this.collectField(token);
      if (this.depth === 2) this.currentArray.length++;
      if (token.name === 'startObject' || token.name === 'startArray') this.depth++;
    }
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

/** Calls the parser directly, because a stream of single tokens costs nearly as much as parsing. */
async function collectFields(chunks: AsyncIterable<Buffer>): Promise<Record<string, unknown>> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const collector = new FieldCollector();
  const parser = jsonParser(PARSER_OPTIONS) as Parser;
  function parseText(text: string | typeof none): void {
    const tokens = parser(text);
    if (tokens === none) return;
    for (const token of getManyValues(tokens)) collector.addToken(token);
  }

  for await (const chunk of chunks) parseText(decoder.decode(chunk, { stream: true }));
  parseText(decoder.decode());
  parseText(none);
  return collector.fields;
}

async function readFields(filePath: string): Promise<Record<string, unknown>> {
  // An error of either stream is thrown where `chunks` is iterated.
  const chunks = pipeline(createReadStream(filePath), createGunzip(GUNZIP_OPTIONS), () => {});
  try {
    return await collectFields(chunks);
  } catch (error) {
    // A failed system call is a fault of the disk, not of the document.
    if (!(error instanceof Error) || 'syscall' in error) throw error;
    throw new ApiError('invalid_backup', `The document is not valid JSON: ${error.message}`);
  }
}

/** Streams the gzipped document at `filePath`, and throws `invalid_backup` unless it is complete. */
export async function readDocumentSummary(filePath: string): Promise<DocumentSummary> {
  const result = summarySchema.safeParse(await readFields(filePath));
  if (!result.success) throw new ApiError('invalid_backup', z.prettifyError(result.error));
  return { wordCount: result.data.words.length, appVersion: result.data.appVersion };
}
