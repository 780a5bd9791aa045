import type { BackupDocument } from '@wakaba/contracts';

import { DocumentError } from './document-error';

function assertForeignKey<Field extends string>(
  records: Record<NoInfer<Field>, string | null>[],
  field: Field,
  targets: { id: string }[],
): void {
  const targetIds = new Set(targets.map(({ id }) => id));
  for (const record of records) {
    const id = record[field];
    if (id !== null && !targetIds.has(id)) {
      throw new DocumentError('corrupt', `${field} ${id} refers to no record of the document`);
    }
  }
}

/** Throws a `DocumentError` when a link or an answer refers to a missing record. */
export function assertReferences(backup: BackupDocument): void {
  assertForeignKey(backup.wordbookWords, 'wordbookId', backup.wordbooks);
  assertForeignKey(backup.wordbookWords, 'wordId', backup.words);
  assertForeignKey(backup.practiceAnswers, 'sessionId', backup.practiceSessions);
  assertForeignKey(backup.practiceAnswers, 'wordId', backup.words);
}
