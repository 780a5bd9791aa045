import { BACKUP_FORMAT_VERSION, type BackupDocument } from '@wakaba/contracts';
import type { Backup } from '@wakaba/mobile/src/models/backup/backup';
import { compressText } from '@wakaba/mobile/src/services/backup/gzip';
import { buildNewWordRow } from '@wakaba/mobile/src/services/word/word-rows';
import { sub } from 'date-fns';

import { generateWords } from './generated-words';

export interface StoredBackup extends Backup {
  /** Resolves to the gzipped backup document. */
  readFile(): Promise<ArrayBuffer>;
}

function generateFile(wordCount: number, createdAt: number): Promise<ArrayBuffer> {
  const backup: BackupDocument = {
    formatVersion: BACKUP_FORMAT_VERSION,
    appVersion: '1.0.0',
    words: generateWords(wordCount).map((word, index) =>
      buildNewWordRow(word, `word-${index}`, createdAt),
    ),
    wordbooks: [],
    wordbookWords: [],
    practiceSessions: [],
    practiceAnswers: [],
  };
  return compressText([JSON.stringify(backup)]);
}

/** Backups of a growing library, newest first. The newest is from one day before `now`. */
export function listSampleBackups(backupCount: number, now: number): StoredBackup[] {
  return Array.from({ length: backupCount }, (_, index) => {
    const createdAt = sub(now, { days: 1 + 5 * index, minutes: 217 * index }).getTime();
    const wordCount = 1262 - 127 * index;
    return {
      id: `sample-${index}`,
      createdAt,
      wordCount,
      readFile: () => generateFile(wordCount, createdAt),
    };
  });
}
