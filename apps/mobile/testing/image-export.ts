import { screen } from '@testing-library/react-native';

/** Returns the view that gets captured, which is hidden from screen readers. */
export function getImageCanvas() {
  return screen.getByTestId('image-canvas', { includeHiddenElements: true });
}
