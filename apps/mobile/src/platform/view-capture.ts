import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { PixelSize } from '../models/image-export/image-size';

export interface ViewCapture {
  /** Resolves to the URI of a temporary PNG file of exactly `size`. */
  captureView(viewRef: RefObject<View | null>, size: PixelSize): Promise<string>;
}

export const deviceViewCapture: ViewCapture = {
  async captureView(viewRef, { width, height }) {
    // An effect can run before its commit has reached the native views.
    await new Promise(requestAnimationFrame);
    // `captureRef` takes points and returns a path on iOS; on Android, pixels and a URI.
    const isIos = Platform.OS === 'ios';
    const scale = isIos ? PixelRatio.get() : 1;
    const location = await captureRef(viewRef, {
      format: 'png',
      width: width / scale,
      height: height / scale,
    });
    return isIos ? `file://${location}` : location;
  },
};
