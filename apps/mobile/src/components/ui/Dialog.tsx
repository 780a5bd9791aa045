import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { hideDialog, showDialog, type DialogContent } from '../../stores/dialog-store';

/**
 * `children` are mounted only while the dialog is open, and render in `DialogHost`, outside the
 * screen's own contexts.
 */
export function Dialog({ isOpen, ...content }: DisclosureProps & DialogContent) {
  const id = useId();

  useLayoutEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => hideDialog(id);
  }, [id, isOpen]);

  useLayoutEffect(() => {
    if (isOpen) showDialog(id, content);
  });

  return null;
}
