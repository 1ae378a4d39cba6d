import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/providers/LanguageProvider';
import { parseInterval, type IntervalError } from '@/src/core/domain/recitation/passageRange';

const FIELDS = ['from', 'to'] as const;
const MAX_INPUT_LENGTH = 10;

interface IntervalFormProps {
  labels: Record<IntervalError['field'], string>;
  initialFrom: number;
  /** Without it the field starts empty, which means the same number as the first field. */
  initialTo?: number;
  maximum: number;
  onSubmit(from: number, to: number): void;
}

export function IntervalForm({
  labels,
  initialFrom,
  initialTo,
  maximum,
  onSubmit,
}: IntervalFormProps): ReactNode {
  const { t, formatter } = useLocale();
  const [texts, setTexts] = useState({
    from: formatter.formatDigits(initialFrom),
    to: formatter.formatDigits(initialTo ?? ''),
  });
  const [error, setError] = useState<IntervalError | null>(null);

  function submitForm(): void {
    const result = parseInterval(texts.from, texts.to, maximum);
    if ('field' in result) {
      setError(result);
    } else {
      onSubmit(result.from, result.to);
    }
  }

  return (
    <View className="gap-4">
      <View className="flex-row gap-3">
        {FIELDS.map((field) => (
          <View key={field} className="flex-1">
            <TextField
              label={labels[field]}
              value={texts[field]}
              placeholder={field === 'to' ? texts.from : undefined}
              error={
                error?.field === field
                  ? t('recite.picker.outOfRange', { minimum: error.minimum, maximum })
                  : undefined
              }
              keyboardType="number-pad"
              maxLength={MAX_INPUT_LENGTH}
              selectTextOnFocus
              onChangeText={(text) => {
                setTexts({ ...texts, [field]: text });
                setError(null);
              }}
              onSubmitEditing={submitForm}
            />
          </View>
        ))}
      </View>
      <Button label={t('recite.picker.confirm')} onPress={submitForm} />
    </View>
  );
}
