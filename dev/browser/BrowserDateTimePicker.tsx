import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import type { DateTimePickerProps } from '@/components/ui/DateTimePicker';
import { useLocale } from '@/providers/LanguageProvider';
import { useState, type ReactNode } from 'react';

function PickerContent({
  title,
  mode,
  value,
  minimumDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const { t } = useLocale();
  const [draft, setDraft] = useState(value);

  function confirmDraft(): void {
    onClose();
    onChange(draft);
  }

  return (
    <>
      <input
        aria-label={title}
        type={mode}
        value={draft}
        min={minimumDate}
        onChange={(event) => setDraft(event.target.value)}
        style={{ fontSize: 18, padding: 12, marginBottom: 12 }}
      />
      <Button label={t('common.done')} isDisabled={draft === ''} onPress={confirmDraft} />
    </>
  );
}

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <BottomSheet title={props.title} isOpen={props.isOpen} onClose={props.onClose}>
      <PickerContent {...props} />
    </BottomSheet>
  );
}
