import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const FILE_TYPES = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** The system share sheet. Cancelling it is not an error. */
export interface Sharing {
  shareLink(message: string, url: string): Promise<void>;
  shareFile(uri: string, fileType: keyof typeof FILE_TYPES): Promise<void>;
}

export const deviceSharing: Sharing = {
  async shareLink(message, url) {
    // iOS shares `url` as a link item of its own. Android ignores that field.
    await Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message}\n${url}` });
  },
  shareFile: (uri, fileType) => shareAsync(uri, FILE_TYPES[fileType]),
};
