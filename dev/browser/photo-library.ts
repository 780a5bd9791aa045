import type { PhotoLibrary } from '@wakaba/mobile/src/platform/photo-library';

import { browserSharing } from './sharing';

/** Downloads saved images. */
export const browserPhotoLibrary: PhotoLibrary = {
  requestAddPermission: async () => true,
  saveImage: (uri) => browserSharing.shareFile(uri, 'png'),
};
