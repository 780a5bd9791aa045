import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const FILE_TYPES = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** The system share sheet. Cancelling it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, fileType: keyof typeof FILE_TYPES): Promise<void>;
}

export const deviceSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: (uri, fileType) => shareAsync(uri, FILE_TYPES[fileType]),
};
