import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

interface AboutParagraphProps {
  title: string;
  detail: string;
  /** Links under the text. */
  children?: ReactNode;
}

export function AboutParagraph({ title, detail, children }: AboutParagraphProps) {
  return (
    <View className="shrink gap-0.5">
      <Text isBold>{title}</Text>
      <Text size="caption" color="muted">
        {detail}
      </Text>
      {children}
    </View>
  );
}
