import { PixelRatio, type TextProps } from 'react-native';

import { calculateLineHeight } from '../../models/image-export/text-fitting';

/** Converts pixels of the exported image to layout points: 1080 is 360 on a 3× screen. */
export function toPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}

/** The props of text that is `fontSize` pixels high, whatever the system's text size. */
export function buildCanvasTextProps(fontSize: number) {
  return {
    allowFontScaling: false,
    style: { fontSize: toPoints(fontSize), lineHeight: toPoints(calculateLineHeight(fontSize)) },
  } satisfies TextProps;
}
