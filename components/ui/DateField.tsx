import { useState, type ReactNode } from 'react';

import { useLocale } from '@/providers/LanguageProvider';
import type { CivilDate } from '@/src/core/domain/time/civilDate';

import { DateTimePicker } from './DateTimePicker';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps extends FieldProps {
  value: CivilDate;
  minimumDate?: CivilDate;
  onChange(date: CivilDate): void;
}

export function DateField({ label, error, value, minimumDate, onChange }: DateFieldProps): ReactNode {
  const { formatter } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatter.formatDate(value, 'long');
  return (
    <Field label={label} error={error}>
      <Touchable
        accessibilityLabel={`${label}, ${dateText}`}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        <Text className="flex-1">{dateText}</Text>
        <Icon name="calendar" color="muted" />
      </Touchable>
      <DateTimePicker
        title={label}
        mode="date"
        value={value}
        minimumDate={minimumDate}
        isOpen={isOpen}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
