import { createEmitter } from '@wakaba/dev/fakes/emitter';
import { useEffect, useImperativeHandle, useState } from 'react';
import { ScrollView, View } from 'react-native';

const dismissAllEmitter = createEmitter();

/** Opens and closes at once. The real modal waits for layout events, which Jest does not send. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  function dismissModal() {
    setIsPresented(false);
    onDismiss();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss: dismissModal }));
  useEffect(() => dismissAllEmitter.addListener(dismissModal));
  return isPresented ? <View testID="sheet">{children}</View> : null;
}

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetScrollView = ScrollView;
export const useBottomSheetModal = () => ({ dismissAll: dismissAllEmitter.emitEvent });
