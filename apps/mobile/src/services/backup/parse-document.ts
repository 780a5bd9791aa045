import {
  BACKUP_FORMAT_VERSION,
  backupDocumentSchema,
  backupVersionsSchema,
  type BackupDocument,
} from '@wakaba/contracts';
import type { z } from 'zod';

import { DocumentError, toDocumentError } from '../../models/backup/document-error';
import { assertReferences } from '../../models/backup/document-references';
import { yieldToEventLoop } from './event-loop';

const RECORDS_PER_SLICE = 2000;

async function parseRecords<Item>(schema: z.ZodType<Item[]>, input: unknown): Promise<Item[]> {
  if (!Array.isArray(input))
    throw new TypeError(`input must be an array, received ${typeof input}`);
  const records: Item[] = [];
  for (let offset = 0; offset < input.length; offset += RECORDS_PER_SLICE) {
    await yieldToEventLoop();
    records.push(...schema.parse(input.slice(offset, offset + RECORDS_PER_SLICE)));
  }
  return records;
}

/** Throws a `DocumentError` unless `documentText` is a document that this release can restore. */
export async function parseDocument(documentText: string): Promise<BackupDocument> {
  try {
    const input = backupVersionsSchema.loose().parse(JSON.parse(documentText));
    const { formatVersion, appVersion } = input;
    if (formatVersion > BACKUP_FORMAT_VERSION) {
      throw new DocumentError(
        'newerFormat',
        `formatVersion must be at most ${BACKUP_FORMAT_VERSION}, received ${formatVersion}`,
      );
    }

    const { shape } = backupDocumentSchema;
    const backup = {
      formatVersion,
      appVersion,
      words: await parseRecords(shape.words, input.words),
      wordbooks: await parseRecords(shape.wordbooks, input.wordbooks),
      wordbookWords: await parseRecords(shape.wordbookWords, input.wordbookWords),
      practiceSessions: await parseRecords(shape.practiceSessions, input.practiceSessions),
      practiceAnswers: await parseRecords(shape.practiceAnswers, input.practiceAnswers),
    };
    assertReferences(backup);
    return backup;
  } catch (error) {
    throw toDocumentError(error);
  }
}
