import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Accent } from '../../theme/colors';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Logo } from './Logo';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** The logo is shown when there is no icon. */
  icon?: IconName;
  accent?: Accent;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, accent, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-5 px-2 py-6">
      {icon ? <IconTile icon={icon} accent={accent} size={72} /> : <Logo size={128} />}
      <View className="gap-2">
        <Text role="heading" isBold size="headword" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children !== undefined && <View className="mt-2 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
