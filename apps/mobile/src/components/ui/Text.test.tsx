import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

function getLineHeight(text) {
  return StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;
}

it('has the line height of its size', () => {
  render(<Text size="section">保存</Text>);

  expect(getLineHeight('保存')).toBe(24);
});

it('has no fixed line height when it shrinks to fit', () => {
  render(
    <Text size="section" adjustsFontSizeToFit>
      保存
    </Text>,
  );

  expect(getLineHeight('保存')).toBeUndefined();
});
