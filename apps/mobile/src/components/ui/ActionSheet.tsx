import { ListRow, type RowLabelProps } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends RowLabelProps {
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  actions: SheetAction[];
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
