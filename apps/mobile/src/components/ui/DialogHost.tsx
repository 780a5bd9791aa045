import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useDialogStore, type DialogContent } from '../../stores/dialog-store';
import { Text } from './Text';

function DialogView({ title, message, onClose, children }: DialogContent) {
  const insets = useSafeAreaInsets();
  useBackButton(true, onClose);
  useAnnouncement(title);

  return (
    <View
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 bg-backdrop"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center px-6 py-3"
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
    </View>
  );
}

/**
 * Draws every open `Dialog`, the newest on top. It uses no native `Modal`: that covers the toast,
 * opens no keyboard for `autoFocus` on Android, and is not presented over another one on iOS.
 */
export function DialogHost() {
  const openDialogs = useDialogStore((state) => state.openDialogs);
  return [...openDialogs].map(([id, content]) => <DialogView key={id} {...content} />);
}
