import type { ViewCapture } from '@wakaba/mobile/src/platform/view-capture';
import { captureRef } from 'react-native-view-shot';

/** Resolves to a data URI, because a browser has no temporary files. */
export const browserViewCapture: ViewCapture = {
  captureView: (viewRef, size) => captureRef(viewRef, { ...size, result: 'data-uri' }),
};
