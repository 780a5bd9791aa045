import { createFakeFile } from '@wakaba/dev/fakes/files';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function openCsvFixture(fileName: string) {
  const bytes = readFileSync(join(__dirname, 'fixtures/csv', fileName));
  return createFakeFile(fileName, new Uint8Array(bytes));
}
