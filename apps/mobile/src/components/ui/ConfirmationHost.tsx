import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resolveConfirmation, useDialogStore } from '../../stores/dialog-store';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Shows the dialog that `requestConfirmation` asks for. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const confirmation = useDialogStore((state) => state.request?.confirmation);
  if (!confirmation) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
  } = confirmation;
  return (
    <Dialog isOpen title={title} message={message} onClose={() => resolveConfirmation(false)}>
      <View className="flex-row gap-3">
        {cancelLabel !== null && (
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={() => resolveConfirmation(false)}
            className="flex-1"
          />
        )}
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => resolveConfirmation(true)}
          className="flex-1"
        />
      </View>
    </Dialog>
  );
}
