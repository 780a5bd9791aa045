import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildCatalog } from './catalog';
import { checkReferences, checkUniqueEntries, checkUniqueLessonWords } from './checks';
import { buildEntryIndex, readDictionaryEntries } from './dictionary';
import { readTextbookVolumes } from './textbooks';
import { assertNoErrors } from './validation';
import { buildVolumeAsset, type VolumeAsset } from './volume-asset';

/** File contents by file name. */
export type AssetFiles = Map<string, string>;

/** One record a line, so that a corrected meaning is a one-line diff. */
function serializeRecords(records: object[]): string {
  return `[\n${records.map((record) => `    ${JSON.stringify(record)}`).join(',\n')}\n  ]`;
}

function serializeVolume({ lessons, words }: VolumeAsset): string {
  return `{\n  "lessons": ${serializeRecords(lessons)},\n  "words": ${serializeRecords(words)}\n}\n`;
}

export function buildAssetFiles(dataDirectory: string): AssetFiles {
  const entries = readDictionaryEntries(dataDirectory);
  const volumes = readTextbookVolumes(dataDirectory);
  assertNoErrors([
    ...checkUniqueEntries(entries),
    ...checkUniqueLessonWords(volumes),
    ...checkReferences(volumes, entries),
  ]);

  const entryIndex = buildEntryIndex(entries);
  const files = new Map([['catalog.json', `${JSON.stringify(buildCatalog(volumes), null, 2)}\n`]]);
  for (const volume of volumes) {
    files.set(`${volume.id}.json`, serializeVolume(buildVolumeAsset(volume, entryIndex)));
  }
  return files;
}

function listObsoleteFileNames(files: AssetFiles, outputDirectory: string): string[] {
  const fileNames = existsSync(outputDirectory) ? readdirSync(outputDirectory) : [];
  return fileNames.filter((fileName) => fileName.endsWith('.json') && !files.has(fileName));
}

/** Also deletes the JSON files of volumes that no longer exist. */
export function writeAssetFiles(files: AssetFiles, outputDirectory: string): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const fileName of listObsoleteFileNames(files, outputDirectory)) {
    rmSync(join(outputDirectory, fileName));
  }
  for (const [fileName, content] of files) writeFileSync(join(outputDirectory, fileName), content);
}

/** Lists the files that `writeAssetFiles` would create, change or delete. */
export function listOutdatedFileNames(files: AssetFiles, outputDirectory: string): string[] {
  const changedFileNames = [...files.keys()].filter((fileName) => {
    const filePath = join(outputDirectory, fileName);
    return !existsSync(filePath) || readFileSync(filePath, 'utf8') !== files.get(fileName);
  });
  return [...changedFileNames, ...listObsoleteFileNames(files, outputDirectory)];
}
