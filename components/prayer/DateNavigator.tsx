import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DateTimePicker } from '@/components/ui/DateTimePicker';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHijriDateText } from '@/hooks/prayer/useHijriDate';
import { useLocale } from '@/providers/LanguageProvider';
import { addDays, splitCivilDate, type CivilDate } from '@/src/core/domain/time/civilDate';

interface DateNavigatorProps {
  date: CivilDate;
  today: CivilDate;
  onChange(date: CivilDate): void;
}

export function DateNavigator({ date, today, onChange }: DateNavigatorProps): ReactNode {
  const { t, formatter } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hijriText = useHijriDateText(date);
  const isThisYear = splitCivilDate(date).year === splitCivilDate(today).year;
  const dateText =
    date === today
      ? t('prayer.today', { date: formatter.formatDate(date, 'dayMonth') })
      : formatter.formatDate(date, isThisYear ? 'weekdayDayMonth' : 'long');

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('prayer.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        accessibilityLabel={`${dateText}, ${hijriText}`}
        accessibilityHint={t('prayer.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
        className="flex-1 justify-center"
      >
        <Text weight="semibold" align="center" maxScale={1.5}>
          {dateText}
        </Text>
        <Text size={13} color="muted" align="center" maxScale={1.5}>
          {hijriText}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={t('prayer.nextDay')}
        onPress={() => onChange(addDays(date, 1))}
      />
      <DateTimePicker
        title={t('prayer.chooseDate')}
        mode="date"
        value={date}
        isOpen={isPickerOpen}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
