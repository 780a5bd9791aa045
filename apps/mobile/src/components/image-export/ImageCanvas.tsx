import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { IMAGE_SIZE } from '../../models/image-export/image-size';
import { LIGHT_THEME } from '../../theme/theme';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { toPoints } from './canvas-units';

/**
 * Lays `children` out in the light theme with one screen pixel per image pixel, so that a capture
 * is never resampled. Render it before an opaque screen, which then covers it.
 */
export function ImageCanvas({ ref, children }: { ref: Ref<View>; children: ReactNode }) {
  return (
    <ThemeProvider theme={LIGHT_THEME} aria-hidden className="absolute inset-0 overflow-hidden">
      <View
        ref={ref}
        collapsable={false}
        testID="image-canvas"
        style={{
          width: toPoints(IMAGE_SIZE.width),
          height: toPoints(IMAGE_SIZE.height),
          backgroundColor: LIGHT_THEME.colors.surface,
        }}
      >
        {children}
      </View>
    </ThemeProvider>
  );
}
