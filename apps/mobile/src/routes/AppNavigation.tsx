import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmationHost } from '../components/ui/ConfirmationHost';
import { DialogHost } from '../components/ui/DialogHost';
import { ToastHost } from '../components/ui/ToastHost';
import { useDialogStore } from '../stores/dialog-store';
import { useSheetStore } from '../stores/sheet-store';
import { useTheme } from '../theme/ThemeProvider';
import { StackNavigator } from './StackNavigator';

/**
 * Hides `children` from screen readers while `isCovered`. Without `collapsable={false}`, each change
 * would move the native stack to another parent view.
 */
function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View collapsable={false} aria-hidden={isCovered} className="flex-1">
      {children}
    </View>
  );
}

function ScreenLayer({ children }: { children: ReactNode }) {
  return (
    <Layer isCovered={useSheetStore((state) => state.visibleSheetCount > 0)}>{children}</Layer>
  );
}

function SheetLayer({ children }: { children: ReactNode }) {
  return (
    <Layer isCovered={useDialogStore((state) => state.openDialogs.size > 0)}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </Layer>
  );
}

/** The screens, and above them the sheets, the dialogs and the toast. */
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
      <SheetLayer>
        <ScreenLayer>
          <StackNavigator />
        </ScreenLayer>
      </SheetLayer>
      <ConfirmationHost />
      <DialogHost />
      <ToastHost />
    </NavigationContainer>
  );
}
