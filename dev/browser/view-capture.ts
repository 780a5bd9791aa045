import type { ViewCapture } from '@wakaba/mobile/src/platform/view-capture';
import { captureRef } from 'react-native-view-shot';

// html2canvas finds the text baseline with an inline image, and Tailwind makes images blocks.
const styleElement = document.createElement('style');
styleElement.textContent = 'body > div > img { display: inline; }';
document.head.append(styleElement);

/** Resolves to a data URI, because a browser has no temporary files. */
export const browserViewCapture: ViewCapture = {
  captureView: (viewRef, size) => captureRef(viewRef, { ...size, result: 'data-uri' }),
};
