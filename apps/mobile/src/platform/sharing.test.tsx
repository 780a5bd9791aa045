import { Platform, Share } from 'react-native';

import { deviceSharing } from './sharing';

const STORE_URL = 'https://wakaba.example/download';

beforeEach(() => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
});
afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', { message: '一起来吧', url: STORE_URL }],
  ['android', { message: `一起来吧\n${STORE_URL}` }],
])('shares the link once on %s', async (platform, expectedContent) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await deviceSharing.shareLink('一起来吧', STORE_URL);

  expect(Share.share).toHaveBeenCalledWith(expectedContent);
});

it('does not treat a dismissed share sheet as an error', async () => {
  await expect(deviceSharing.shareLink('一起来吧', STORE_URL)).resolves.toBeUndefined();
});
