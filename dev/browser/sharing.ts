import type { Sharing } from '@wakaba/mobile/src/platform/sharing';

/** Logs shared links and downloads shared files. */
export const browserSharing: Sharing = {
  async shareLink(message, url) {
    console.log(`Shared link: ${message} ${url}`);
  },
  async shareFile(uri, fileType) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = `wakaba.${fileType}`;
    link.click();
  },
};
