import { useState, type ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SettingsRow } from '@/components/ui/rows';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  hint?: string;
  options: { value: Value; label: string; description: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A settings row that shows the selected option and opens a sheet of all of them. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  hint,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={title}
        description={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={title}
        subtitle={hint}
        options={options}
        value={value}
        isOpen={isOpen}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
