import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { IMAGE_SIZE } from '../models/image-export/image-size';
import { deviceViewCapture } from './view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = { current: null };

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 2, 540, 675],
  ['ios', 3, 360, 450],
  ['android', 2.625, 1080, 1350],
])('on %s at density %d asks for %d × %d', async (platform, density, width, height) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(density);

  await deviceViewCapture.captureView(viewRef, IMAGE_SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(viewRef, { format: 'png', width, height });
});

it.each([
  ['ios', '/cache/card.png'],
  ['android', 'file:///cache/card.png'],
])('returns a file URI on %s', async (platform, nativeResult) => {
  jest.replaceProperty(Platform, 'OS', platform);
  captureRef.mockResolvedValue(nativeResult);

  expect(await deviceViewCapture.captureView(viewRef, IMAGE_SIZE)).toBe('file:///cache/card.png');
});
