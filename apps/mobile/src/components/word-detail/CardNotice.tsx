import { View } from 'react-native';

import { ControlRow, type RowLabelProps } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';

interface CardNoticeProps extends RowLabelProps {
  action?: { label: string; onPress: () => void };
}

/** Stands in for a card's content, with the reason and the next step. */
export function CardNotice({ action, ...labelProps }: CardNoticeProps) {
  return (
    <View aria-live="polite" className="rounded-control bg-background px-3 py-1">
      <ControlRow {...labelProps}>{action && <TextButton {...action} />}</ControlRow>
    </View>
  );
}
