import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

export interface LocalFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Shows the system file picker. Resolves to null when it is cancelled. */
  pickFile(): Promise<LocalFile | null>;
  /**
   * Calls `listener` with the URI of each file that another app opens with this one, starting
   * with the file that launched it. Returns the unsubscriber.
   */
  subscribeToIncomingFiles(listener: (uri: string) => void): () => void;
  openIncomingFile(uri: string): Promise<LocalFile>;
  /** Writes `text` as UTF-8 to the cache directory, and resolves to the file's URI. */
  writeCacheFile(fileName: string, text: string): Promise<string>;
}

const FILE_URI = /^(file|content):\/\//;

function createLocalFile(file: File, name = file.name): LocalFile {
  return { name, byteCount: file.size, readBytes: () => file.bytes() };
}

/** iOS copies an incoming file to Documents/Inbox, and reports its path with or without /private. */
function isInboxCopy(file: File): boolean {
  return file.uri.includes(new Directory(Paths.document, 'Inbox').uri.replace(FILE_URI, ''));
}

export const deviceFiles: Files = {
  async pickFile() {
    // Android's document providers disagree on the MIME type of a CSV file.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    return asset ? createLocalFile(new File(asset.uri), asset.name) : null;
  },

  subscribeToIncomingFiles(listener) {
    function handleUrl(url: string | null) {
      if (url === null || !FILE_URI.test(url)) return;
      clearInitialURL();
      listener(url);
    }
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    handleUrl(getLinkingURL());
    return () => subscription.remove();
  },

  async openIncomingFile(uri) {
    const file = new File(uri);
    // The system purges the cache directory, and never the Inbox.
    if (isInboxCopy(file)) await file.move(Paths.cache, { overwrite: true });
    return createLocalFile(file);
  },

  async writeCacheFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(new TextEncoder().encode(text));
    return file.uri;
  },
};
