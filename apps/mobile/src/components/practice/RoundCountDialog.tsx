import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  MAX_ROUND_COUNT,
  MIN_ROUND_COUNT,
  roundCountSchema,
} from '../../models/practice/practice-setup';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

interface RoundCountDialogProps {
  value: number;
  onChange: (roundCount: number) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function RoundCountDialog({ value, onChange, onClose }: RoundCountDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(String(value));
  const [error, setError] = useState<string>();

  function submitRoundCount() {
    const result = roundCountSchema.safeParse(Number(text));
    if (result.success) {
      onChange(result.data);
      onClose();
    } else {
      setError(t('practice.roundCount.invalid', { min: MIN_ROUND_COUNT, max: MAX_ROUND_COUNT }));
    }
  }

  return (
    <Dialog isOpen title={t('practice.roundCount.edit')} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={t('practice.roundCount.label')}
        defaultValue={String(value)}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitRoundCount}
      />
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
          className="flex-1"
        />
        <Button label={t('common.done')} onPress={submitRoundCount} className="flex-1" />
      </View>
    </Dialog>
  );
}
