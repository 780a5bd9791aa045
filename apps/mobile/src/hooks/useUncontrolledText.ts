import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

/**
 * The text of an uncontrolled input. The native input returns to its `defaultValue` when its colour
 * or font scale changes, so `defaultValue` takes the typed text at that render and at no other.
 */
export function useUncontrolledText(initialText = '') {
  const appearance = `${useTheme().isDark}:${useWindowDimensions().fontScale}`;
  const [text, setText] = useState(initialText);
  const [snapshot, setSnapshot] = useState({ appearance, text });
  if (snapshot.appearance !== appearance) setSnapshot({ appearance, text });
  return { text, setText, defaultValue: snapshot.text };
}
