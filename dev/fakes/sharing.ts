export function createFakeSharing() {
  const sharedTexts: string[] = [];
  const sharedFileUris: string[] = [];
  return {
    sharedTexts,
    sharedFileUris,
    shareText: async (text: string) => void sharedTexts.push(text),
    shareFile: async (uri: string) => void sharedFileUris.push(uri),
  };
}
