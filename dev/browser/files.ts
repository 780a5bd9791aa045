import type { Files, LocalFile } from '@wakaba/mobile/src/platform/files';

const droppedFiles = new Map<string, File>();

function createLocalFile(file: File): LocalFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Picks with a file input. Dropping a file on the page stands in for "open with". */
export const browserFiles: Files = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? createLocalFile(file) : null);
      });
      input.click();
    }),

  subscribeToIncomingFiles(listener) {
    function handleDrop(event: DragEvent) {
      const file = event.dataTransfer?.files[0];
      if (!file) return;
      event.preventDefault();
      const uri = URL.createObjectURL(file);
      droppedFiles.set(uri, file);
      listener(uri);
    }
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('dragover', (event) => event.preventDefault(), options);
    window.addEventListener('drop', handleDrop, options);
    return () => controller.abort();
  },

  async openIncomingFile(uri) {
    const file = droppedFiles.get(uri);
    if (!file) throw new Error(`No dropped file has the uri ${uri}`);
    return createLocalFile(file);
  },

  writeCacheFile: async (fileName, text) =>
    URL.createObjectURL(new File([text], fileName, { type: 'text/csv' })),
};
