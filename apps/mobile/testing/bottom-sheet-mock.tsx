import { useImperativeHandle, useState } from 'react';
import { ScrollView, View } from 'react-native';

/** Opens and closes at once. The real modal waits for layout events, which Jest does not send. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? <View testID="sheet">{children}</View> : null;
}

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetScrollView = ScrollView;
