import { TextDecoder } from '@exodus/bytes/encoding.js';

import { createWordbookInputSchema, MAX_WORDBOOK_NAME_LENGTH } from '../wordbook/wordbook';

export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 100;

/** Offered when a file is not UTF-8. Detectors misread short word lists without an error. */
export const LEGACY_ENCODINGS = ['gb18030', 'big5', 'shift_jis', 'utf-16le'] as const;
export type LegacyEncoding = (typeof LEGACY_ENCODINGS)[number];
export type CsvEncoding = 'utf-8' | LegacyEncoding;

/** Why a whole file is refused. Each is a translation key under `csv.fileErrors`. */
export type CsvFileError =
  'tooLarge' | 'tooManyRows' | 'tooManyColumns' | 'workbook' | 'empty' | 'unreadable';

const EXTENSION = /\.[a-z]\w*$/i;
/** The first bytes of a ZIP archive (.xlsx, .numbers, .apkg) and of an OLE file (.xls, .et). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export function hasWorkbookExtension(fileName: string): boolean {
  return /\.(xlsx?|numbers|ods|et|apkg)$/i.test(fileName);
}

export function hasWorkbookSignature(bytes: Uint8Array): boolean {
  return WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Returns null when `bytes` are not valid in `encoding`. */
export function decodeCsvBytes(bytes: Uint8Array, encoding: CsvEncoding): string | null {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/**
 * Returns "N3 生词" for "N3 生词.csv", or null when that is no valid wordbook name. A `fileName`
 * without an extension is the opaque id of an Android content URI, and also gives null.
 */
export function deriveWordbookName(fileName: string): string | null {
  if (!EXTENSION.test(fileName)) return null;
  const characters = Array.from(fileName.replace(EXTENSION, '').normalize('NFC'));
  const name = characters.slice(0, MAX_WORDBOOK_NAME_LENGTH).join('');
  return createWordbookInputSchema().shape.name.safeParse(name).data ?? null;
}
