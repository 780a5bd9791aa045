import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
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
  const isNarrow = useIsNarrowScreen();
  return (
    <View className={`items-center px-2 ${isNarrow ? 'gap-3 py-3' : 'gap-5 py-6'}`}>
      {icon ? (
        <IconTile icon={icon} accent={accent} size={72} />
      ) : (
        <Logo size={isNarrow ? 72 : 128} />
      )}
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
