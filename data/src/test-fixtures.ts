import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Rows have ASCII commas in place of tabs. */
type VolumeFixture = { id?: string; jlptLevel?: string; lessons?: string[]; words?: string[] };
type DataFixture = { entries?: string[]; spellings?: string[]; volumes?: VolumeFixture[] };

const DEFAULT_ENTRIES = [
  'たべる,食べる,verb2,吃,パンを食べました。,吃了面包。',
  'タクシー,,noun,出租车,タクシーに乗る。,坐出租车。',
  'はし,橋,noun,桥,橋を渡る。,过桥。',
];

export function createTemporaryDirectory(files: Record<string, string> = {}): string {
  const directory = mkdtempSync(join(tmpdir(), 'wakaba-data-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [filePath, content] of Object.entries(files)) {
    mkdirSync(dirname(join(directory, filePath)), { recursive: true });
    writeFileSync(join(directory, filePath), content);
  }
  return directory;
}

function formatTsv(header: string, rows: string[]): string {
  return `${[header, ...rows].join('\n').replaceAll(',', '\t')}\n`;
}

export function createDataDirectory({
  entries = DEFAULT_ENTRIES,
  spellings = [],
  volumes = [{}],
}: DataFixture = {}): string {
  const files: Record<string, string> = {
    'dictionary/entries.tsv': formatTsv('kana,kanji,pos,meaning,example_ja,example_zh', entries),
    'spellings.tsv': formatTsv('kana,kanji,spelling', spellings),
  };
  const volumeRows: string[] = [];
  for (const volume of volumes) {
    const {
      id = 'book-1',
      jlptLevel = 'N5',
      lessons = ['1,问候'],
      words = ['1,タクシー,'],
    } = volume;
    volumeRows.push(`${id},book,标准日本语,初级上,标日初级上,${jlptLevel}`);
    files[`textbooks/${id}/lessons.tsv`] = formatTsv('lesson_no,title', lessons);
    files[`textbooks/${id}/words.tsv`] = formatTsv('lesson_no,kana,kanji', words);
  }
  files['textbooks/volumes.tsv'] = formatTsv(
    'id,series_id,series_name,volume_name,wordbook_name,jlpt_level',
    volumeRows,
  );
  return createTemporaryDirectory(files);
}
