import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { createContext, use, useState, type ComponentType, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { createCivilDate, type CivilDate } from '@/src/core/domain/time/civilDate';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** A `CivilDate` or a `TimeOfDay`, according to `mode`. */
  value: string;
  minimumDate?: CivilDate;
  isOpen: boolean;
  onChange(value: string): void;
  onClose(): void;
}

// The native pickers exchange `Date` objects in the phone's time zone.
function createLocalDate(mode: DateTimePickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2001-01-15T${value}:00`);
}

function readLocalDate(mode: DateTimePickerProps['mode'], date: Date): string {
  if (mode === 'date') return createCivilDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
  return date.toTimeString().slice(0, 5);
}

function AndroidPicker({
  mode,
  value,
  minimumDate,
  isOpen,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const { formatter } = useLocale();
  if (!isOpen) return null;
  return (
    <NativeDateTimePicker
      mode={mode}
      value={createLocalDate(mode, value)}
      minimumDate={minimumDate ? createLocalDate('date', minimumDate) : undefined}
      is24Hour={formatter.uses24HourClock}
      onDismiss={onClose}
      onValueChange={(_, date) => {
        onClose();
        onChange(readLocalDate(mode, date));
      }}
    />
  );
}

function IosPickerContent({ mode, value, minimumDate, onChange, onClose }: DateTimePickerProps): ReactNode {
  const { t, language } = useLocale();
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState(() => createLocalDate(mode, value));

  function confirmDraft(): void {
    onClose();
    onChange(readLocalDate(mode, draft));
  }

  return (
    <>
      <View className="items-center pb-2">
        <NativeDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={draft}
          minimumDate={minimumDate ? createLocalDate('date', minimumDate) : undefined}
          locale={mode === 'date' ? language : undefined}
          themeVariant={scheme}
          accentColor={colors.accent}
          onValueChange={(_, date) => setDraft(date)}
        />
      </View>
      <Button label={t('common.done')} onPress={confirmDraft} />
    </>
  );
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  return (
    <BottomSheet title={props.title} isOpen={props.isOpen} onClose={props.onClose}>
      <IosPickerContent {...props} />
    </BottomSheet>
  );
}

/** Holds the platform's picker. An entry point can provide another. */
export const DateTimePickerContext = createContext<{ Picker: ComponentType<DateTimePickerProps> }>({
  Picker: Platform.OS === 'ios' ? IosPicker : AndroidPicker,
});

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { Picker } = use(DateTimePickerContext);
  return <Picker {...props} />;
}
