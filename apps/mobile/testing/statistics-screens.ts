import { screen } from '@testing-library/react-native';

/** Returns what a screen reader reads for each element with `testId`. */
export function listLabels(testId: string): string[] {
  return screen
    .queryAllByTestId(testId)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
