import type { Files, LocalFile } from '@wakaba/mobile/src/platform/files';

import { createEmitter } from './emitter';

export function createFakeFile(name: string, content: string | Uint8Array): LocalFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export function createFakeFiles() {
  const emitter = createEmitter<string>();
  const incomingFiles = new Map<string, LocalFile>();
  const writtenTexts = new Map<string, string>();
  let pickerResult: LocalFile | null = null;
  let launchUri: string | null = null;

  function storeIncomingFile(file: LocalFile): string {
    const uri = `file:///inbox/${file.name}`;
    incomingFiles.set(uri, file);
    return uri;
  }

  const files: Files = {
    pickFile: async () => pickerResult,
    subscribeToIncomingFiles(listener) {
      if (launchUri) listener(launchUri);
      launchUri = null;
      return emitter.addListener(listener);
    },
    async openIncomingFile(uri) {
      const file = incomingFiles.get(uri);
      if (!file) throw new Error(`No incoming file has the uri ${uri}`);
      return file;
    },
    async writeCacheFile(fileName, text) {
      const uri = `file:///cache/${fileName}`;
      writtenTexts.set(uri, text);
      return uri;
    },
  };

  return {
    ...files,
    /** The text of each written file, by URI. */
    writtenTexts,
    /** Null cancels the picker. */
    setPickerResult: (file: LocalFile | null) => void (pickerResult = file),
    /** Makes the next launch of the app an "open with" of `file`. */
    setLaunchFile: (file: LocalFile) => void (launchUri = storeIncomingFile(file)),
    /** Opens `file` with the running app. */
    receiveFile: (file: LocalFile) => emitter.emitEvent(storeIncomingFile(file)),
  };
}
