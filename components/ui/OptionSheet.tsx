import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { OptionRow } from './rows';

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly { value: Value; label: string; description?: string; icon?: IconName }[];
  value: Value | null;
  isOpen: boolean;
  onChange(value: NoInfer<Value>): void;
  onClose(): void;
}

/** A sheet of radio rows that closes on a choice. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactNode {
  return (
    <BottomSheet {...sheet}>
      {options.map(({ value: optionValue, ...row }) => (
        <OptionRow
          key={optionValue}
          {...row}
          isSelected={optionValue === value}
          onPress={() => {
            sheet.onClose();
            onChange(optionValue);
          }}
        />
      ))}
    </BottomSheet>
  );
}
