import type { ReactNode } from 'react';

import { BottomSheet, type SheetVisibility } from './BottomSheet';
import { ListGroup, ListRow } from '../lists/ListRow';
import { Icon, type IconName } from '../primitives/Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> extends SheetVisibility {
  title: string;
  options: readonly Option<Value>[];
  /** The option to mark as selected. Leave it out for a menu of actions. */
  value?: Value;
  onSelect: (value: Value) => void;
  footer?: ReactNode;
}

/** Calls `onClose` and then `onSelect` when an option is pressed. */
export function OptionSheet<Value>({ options, value, onSelect, ...sheetProps }: OptionSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {options.map(({ value: optionValue, label, hint, ...rowProps }) => (
          <ListRow
            key={String(optionValue)}
            title={label}
            subtitle={hint}
            aria-selected={optionValue === value}
            trailing={optionValue === value && <Icon name="check" color="primaryText" />}
            onPress={() => {
              sheetProps.onClose();
              onSelect(optionValue);
            }}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
