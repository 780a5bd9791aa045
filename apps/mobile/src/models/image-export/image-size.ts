export interface PixelSize {
  width: number;
  height: number;
}

/** The size of the word card and of the poster. */
export const IMAGE_SIZE: PixelSize = { width: 1080, height: 1350 };
