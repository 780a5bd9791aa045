import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { CheckMark } from './CheckMark';
import { RowLabel, type RowLabelProps } from './ListRow';

export interface OptionRowProps extends RowLabelProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean | 'mixed';
  onPress: () => void;
  /** Shown before the check mark. */
  detail?: ReactNode;
}

export function OptionRow({ role, isChecked, onPress, detail, ...labelProps }: OptionRowProps) {
  return (
    <Pressable
      role={role}
      aria-label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 py-1 active:opacity-60"
    >
      <RowLabel {...labelProps} />
      {detail}
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}
