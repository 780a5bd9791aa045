export function createFakeSharing() {
  const sharedLinks: { message: string; url: string }[] = [];
  const sharedFileUris: string[] = [];
  return {
    sharedLinks,
    sharedFileUris,
    shareLink: async (message: string, url: string) => void sharedLinks.push({ message, url }),
    shareFile: async (uri: string) => void sharedFileUris.push(uri),
  };
}
