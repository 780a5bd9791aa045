import type { ViewCapture } from '@wakaba/mobile/src/platform/view-capture';

/** Writes no file. The URI has the capture's number and size: `file:///capture-1-1080x1350.png`. */
export function createFakeViewCapture(): ViewCapture {
  let captureCount = 0;
  return {
    async captureView(_viewRef, { width, height }) {
      captureCount += 1;
      return `file:///capture-${captureCount}-${width}x${height}.png`;
    },
  };
}
