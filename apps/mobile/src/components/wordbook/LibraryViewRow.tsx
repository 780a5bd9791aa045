import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Accent } from '../../theme/colors';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface LibraryViewRowProps {
  icon: IconName;
  accent: Accent;
  name: string;
  description: string;
  wordCount: number;
  onPress: () => void;
}

/** A built-in view of the library: all words, or those in no wordbook. */
export function LibraryViewRow({
  icon,
  accent,
  name,
  description,
  wordCount,
  onPress,
}: LibraryViewRowProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={`${name}，${t('wordbook.wordCount', { count: wordCount })}`}
      onPress={onPress}
      className="flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <IconTile icon={icon} accent={accent} />
      <View className="flex-1">
        <Text isBold size="section">
          {name}
        </Text>
        <Text size="caption" color="muted">
          {description}
        </Text>
      </View>
      <Text isBold size="title" color={accent}>
        {t('common.number', { count: wordCount })}
      </Text>
    </Pressable>
  );
}
