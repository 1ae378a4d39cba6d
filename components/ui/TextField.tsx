import type { ReactNode } from 'react';

import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export function TextField({
  label,
  error,
  ...props
}: FieldProps & Omit<TextInputProps, 'accessibilityLabel'>): ReactNode {
  return (
    <Field label={label} error={error}>
      <TextInput accessibilityLabel={label} className="px-4 py-2" {...props} />
    </Field>
  );
}
