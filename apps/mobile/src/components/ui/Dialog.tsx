import { useEffect, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { changeOpenDialogCount } from '../../stores/dialog-store';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { Text } from './Text';

interface DialogProps extends DisclosureProps {
  title: string;
  message?: string;
  /** Mounted only while the dialog is open. */
  children: ReactNode;
}

export function Dialog({ isOpen, onClose, title, message, children }: DialogProps) {
  const theme = useTheme();

  useEffect(() => {
    if (!isOpen) return;
    changeOpenDialogCount(1);
    return () => changeOpenDialogCount(-1);
  }, [isOpen]);

  if (!isOpen) return null;

  return (
    // No animation: iOS cannot present a second modal while the first is still animating out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <ThemeProvider theme={theme} className="flex-1 bg-backdrop">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center px-6 py-12"
          >
            <View
              role="alertdialog"
              aria-label={title}
              testID="dialog"
              className="w-full max-w-[380px] gap-4 rounded-card bg-surface p-5"
            >
              <View className="gap-2 pt-1">
                <Text role="heading" isBold size="headword" className="text-center">
                  {title}
                </Text>
                {message !== undefined && (
                  <Text color="muted" className="text-center">
                    {message}
                  </Text>
                )}
              </View>
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </ThemeProvider>
    </Modal>
  );
}
