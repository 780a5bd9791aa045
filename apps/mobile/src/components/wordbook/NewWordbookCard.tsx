import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function NewWordbookCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('wordbook.form.createTitle')}
      onPress={onPress}
      className="min-h-[142px] grow items-center justify-center gap-1 rounded-card border-2 border-dashed border-inactive active:opacity-60"
    >
      <Icon name="add-circle-outline" size={28} />
      <Text color="muted">{t('wordbook.form.createTitle')}</Text>
    </Pressable>
  );
}
