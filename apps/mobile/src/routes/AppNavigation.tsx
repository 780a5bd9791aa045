import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';

import { ConfirmationHost } from '../components/ui/ConfirmationHost';
import { ToastHost } from '../components/ui/ToastHost';
import { useTheme } from '../theme/ThemeProvider';
import { StackNavigator } from './StackNavigator';

/** The screens, and above them the sheets, the toast and the dialog. */
export function AppNavigation({ initialState }: { initialState?: InitialState }) {
  const { isDark, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      initialState={initialState}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <StackNavigator />
      </BottomSheetModalProvider>
      <ToastHost />
      <ConfirmationHost />
    </NavigationContainer>
  );
}
