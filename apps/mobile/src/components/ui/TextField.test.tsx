import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { loadFonts } from '../../theme/fonts';
import { DARK_THEME, LIGHT_THEME } from '../../theme/theme';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { TextField } from './TextField';

function MeaningField({ theme = LIGHT_THEME, error = undefined }) {
  return (
    <ThemeProvider theme={theme}>
      <TextField label="释义" defaultValue="吃" error={error} />
    </ThemeProvider>
  );
}

beforeAll(loadFonts);

it('does not write typed text back to the native field', () => {
  render(<MeaningField />);

  fireEvent.changeText(screen.getByLabelText('释义'), '吃fan');

  expect(screen.getByLabelText('释义')).toHaveProp('defaultValue', '吃');
});

it('keeps typed text when the theme changes', () => {
  render(<MeaningField />);
  fireEvent.changeText(screen.getByLabelText('释义'), '吃饭');

  screen.rerender(<MeaningField theme={DARK_THEME} />);

  expect(screen.getByLabelText('释义')).toHaveProp('defaultValue', '吃饭');
});

it('announces its error to screen readers', () => {
  render(<MeaningField error="请输入释义" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('请输入释义');
});
