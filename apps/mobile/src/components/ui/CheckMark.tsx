import { Icon } from './Icon';

/** The picture of a selection state. The pressable around it carries `aria-checked`. */
export function CheckMark({ isChecked }: { isChecked: boolean | 'mixed' }) {
  if (isChecked === 'mixed') return <Icon name="remove-circle" size={26} color="primary" />;
  if (isChecked) return <Icon name="checkmark-circle" size={26} color="primary" />;
  return <Icon name="ellipse-outline" size={26} />;
}
