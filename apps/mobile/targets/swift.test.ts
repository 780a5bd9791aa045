import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { watchSnapshotSchema } from '../src/models/watch/watch-snapshot';
import { WORDBOOK_COLORS } from '../src/models/wordbook/wordbook';
import { DARK_COLORS } from '../src/theme/colors';
import { listSyntaxErrors, parseSwift, readStructFields } from '../testing/swift';
import targetConfig from './watch/expo-target.config';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const WATCH_PATH = 'apps/mobile/targets/watch';
const GENERATED_PATH = /(^|\/)(node_modules|\.\w+)$|^(apps\/mobile|dev)\/(ios|android)$/;

function listSwiftFiles(directoryPath = '') {
  const entries = readdirSync(path.join(ROOT_DIRECTORY, directoryPath), { withFileTypes: true });
  return entries.flatMap((entry) => {
    const entryPath = path.posix.join(directoryPath, entry.name);
    if (entry.isDirectory() && !GENERATED_PATH.test(entryPath)) return listSwiftFiles(entryPath);
    return entryPath.endsWith('.swift') ? [entryPath] : [];
  });
}

function readText(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

const swiftFiles = listSwiftFiles();

describe('syntax', () => {
  it.each(swiftFiles)('%s has no syntax error', (filePath) => {
    expect(listSyntaxErrors(parseSwift(readText(filePath)))).toEqual([]);
  });

  it.each([WATCH_PATH, 'apps/mobile/modules/store-billing'])('covers %s', (directoryPath) => {
    expect(swiftFiles).toContainEqual(expect.stringContaining(directoryPath));
  });

  it.each(['struct Word { let id: Int', 'let count = max(1, 2', 'func () -> {}', 'let = 1'])(
    'reports an error in %s',
    (source) => {
      expect(listSyntaxErrors(parseSwift(source))).not.toEqual([]);
    },
  );
});

describe('snapshot model', () => {
  const modelSource = readText(`${WATCH_PATH}/Snapshot.swift`);

  /** Expands a Swift type: a struct becomes an object and `[Element]` becomes an array. */
  function describeSwiftType(typeName) {
    const elementType = typeName.match(/^\[(\w+)\]$/)?.[1];
    if (elementType) return [describeSwiftType(elementType)];
    if (!modelSource.includes(`struct ${typeName}:`)) return typeName;
    const fields = Object.entries(readStructFields(parseSwift(modelSource), typeName));
    return Object.fromEntries(fields.map(([name, type]) => [name, describeSwiftType(type)]));
  }

  function describeJsonSchema({ type, anyOf, items, properties, additionalProperties }) {
    if (anyOf) return `${describeJsonSchema(anyOf[0])}?`;
    if (Array.isArray(type)) return `${describeJsonSchema({ type: type[0] })}?`;
    if (items) return [describeJsonSchema(items)];
    if (additionalProperties) return `[String: ${describeJsonSchema(additionalProperties)}]`;
    if (!properties) return { string: 'String', integer: 'Int64', number: 'Int64' }[type] ?? type;
    return Object.fromEntries(
      Object.entries(properties).map(([name, schema]) => [name, describeJsonSchema(schema)]),
    );
  }

  it('has the field names, types and optionality of the snapshot schema', () => {
    const expected = describeJsonSchema(z.toJSONSchema(watchSnapshotSchema));

    expect(describeSwiftType('Snapshot')).toStrictEqual(expected);
  });

  it('supports the version that the phone sends', () => {
    expect(modelSource).toContain(
      `supportedVersion: Int64 = ${watchSnapshotSchema.shape.version.value}\n`,
    );
  });
});

describe('watch resources', () => {
  const watchSource = swiftFiles
    .filter((filePath) => filePath.startsWith(WATCH_PATH))
    .map(readText)
    .join('\n');
  const { $accent, ...namedColors } = targetConfig.colors;

  it('takes its colours from the dark theme', () => {
    expect(DARK_COLORS).toMatchObject({ ...namedColors, primary: $accent });
  });

  it('defines the colours that views and wordbooks name', () => {
    const usedNames = [...listCaptures(watchSource, /Color\("(.+?)"\)/g), ...WORDBOOK_COLORS];

    expect(new Set(Object.keys(namedColors))).toEqual(new Set(usedNames));
  });

  it.each(['zh-Hans', 'zh-Hant'])('translates every text literal into %s', (locale) => {
    const translations = readText(`${WATCH_PATH}/${locale}.lproj/Localizable.strings`);

    expect(listCaptures(translations, /^"(.+)" = ".+";$/gm)).toEqual(
      listCaptures(watchSource, /Text\("(.+?)"\)/g),
    );
  });
});
