import type { Scenarios } from '../scenarios';

export function createFakePhotoLibrary(scenarios: Scenarios) {
  const savedUris: string[] = [];
  const photoLibrary = {
    savedUris,
    isPermissionGranted: !scenarios.has('permissionDenied'),
    requestAddPermission: async (): Promise<boolean> => photoLibrary.isPermissionGranted,
    saveImage: async (uri: string) => void savedUris.push(uri),
  };
  return photoLibrary;
}
