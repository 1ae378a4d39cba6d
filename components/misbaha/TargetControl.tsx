import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/providers/LanguageProvider';
import { MAX_TARGET, parseTarget, PRESET_TARGETS } from '@/src/core/domain/misbaha/misbahaState';

const MAX_INPUT_LENGTH = 12;

interface TargetControlProps {
  target: number;
  onChange(target: number): void;
}

function CustomTargetForm({ target, onChange }: TargetControlProps): ReactNode {
  const { t, formatter } = useLocale();
  const [text, setText] = useState(formatter.formatDigits(target));
  const [isInvalid, setIsInvalid] = useState(false);
  const range = { max: formatter.formatNumber(MAX_TARGET) };

  function submitTarget(): void {
    const parsedTarget = parseTarget(text);
    setIsInvalid(parsedTarget === null);
    if (parsedTarget !== null) onChange(parsedTarget);
  }

  return (
    <View className="gap-4 pt-2">
      <TextField
        label={t('misbaha.target.field')}
        error={isInvalid ? t('misbaha.target.invalid', range) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTarget}
        keyboardType="number-pad"
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        selectTextOnFocus
      />
      <Button label={t('misbaha.target.submit')} onPress={submitTarget} />
    </View>
  );
}

export function TargetControl({ target, onChange }: TargetControlProps): ReactNode {
  const { t, formatter } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="flex-1">
      <SegmentedControl<number | 'custom'>
        accessibilityLabel={t('misbaha.target.label')}
        options={[
          ...PRESET_TARGETS.map((value) => ({ value, label: formatter.formatNumber(value) })),
          { value: 'custom', label: t('misbaha.target.custom') },
        ]}
        value={PRESET_TARGETS.includes(target) ? target : 'custom'}
        onChange={(value) => (value === 'custom' ? setIsSheetOpen(true) : onChange(value))}
      />
      <BottomSheet
        title={t('misbaha.target.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <CustomTargetForm
          target={target}
          onChange={(customTarget) => {
            onChange(customTarget);
            setIsSheetOpen(false);
          }}
        />
      </BottomSheet>
    </View>
  );
}
