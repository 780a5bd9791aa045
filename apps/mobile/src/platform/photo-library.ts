import { Asset, requestPermissionsAsync } from 'expo-media-library';

export interface PhotoLibrary {
  /** Asks for add-only access, unless that is already decided. Resolves to whether it is granted. */
  requestAddPermission(): Promise<boolean>;
  saveImage(uri: string): Promise<void>;
}

export const devicePhotoLibrary: PhotoLibrary = {
  async requestAddPermission() {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    return granted;
  },
  async saveImage(uri) {
    await Asset.create(uri);
  },
};
