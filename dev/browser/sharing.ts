import type { Sharing } from '@wakaba/mobile/src/platform/sharing';

/** Logs shared text and downloads shared files. */
export const browserSharing: Sharing = {
  async shareText(text) {
    console.log(`Shared text: ${text}`);
  },
  async shareFile(uri, fileType) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = `wakaba.${fileType}`;
    link.click();
  },
};
