import { toggleValue } from '../../models/toggle-value';
import { OptionRow, type OptionRowProps } from './OptionRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> extends Omit<OptionRowProps, 'role' | 'isChecked' | 'onPress'> {
  value: Value;
}

interface OptionSheetBaseProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: readonly Option<Value>[];
}

interface OptionSheetProps<Value> extends OptionSheetBaseProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Picks one option and closes. */
export function OptionSheet<Value extends string | number>({
  options,
  value: selectedValue,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(value: Value) {
    onChange(value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map(({ value, ...rowProps }) => (
          <OptionRow
            key={value}
            {...rowProps}
            role="radio"
            isChecked={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export interface FilterSheetProps<Value> extends OptionSheetBaseProps<Value> {
  /** The label of the first row, which clears `values`. */
  allLabel: string;
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Picks any number of options, where none means all. */
export function FilterSheet<Value extends string | number>({
  options,
  allLabel,
  values,
  onChange,
  ...sheetProps
}: FilterSheetProps<Value>) {
  return (
    <Sheet {...sheetProps} hasDoneButton>
      <RowGroup>
        <OptionRow
          role="checkbox"
          label={allLabel}
          isChecked={values.length === 0}
          onPress={() => onChange([])}
        />
        {options.map(({ value, ...rowProps }) => (
          <OptionRow
            key={value}
            {...rowProps}
            role="checkbox"
            isChecked={values.includes(value)}
            onPress={() => onChange(toggleValue(values, value))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
