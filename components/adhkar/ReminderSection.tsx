import { useState, type ReactNode } from 'react';

import { DateTimePicker } from '@/components/ui/DateTimePicker';
import { SettingsRow, SwitchRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { useNotificationPermission } from '@/hooks/adhan/useNotificationPermission';
import { useLastValue } from '@/hooks/useLastValue';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';
import type { DailySection } from '@/src/core/domain/adhkar/hisn';
import type { TimeOfDay } from '@/src/core/domain/time/civilDate';

import { DAILY_ICONS } from './dailyIcons';

const DEFAULT_TIMES: Record<DailySection, TimeOfDay> = { morning: '06:30', evening: '17:00' };

/** Sets a preference only: the adhan's notification plan schedules the reminder with the prayers. */
export function ReminderSection({ section }: { section: DailySection }): ReactNode {
  const { t, formatter } = useLocale();
  const preferenceName = `${section}Reminder` as const;
  const time = usePreference(preferenceName);
  const updatePreferences = useUpdatePreferences();
  const { status, requestPermission } = useNotificationPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Switching a reminder off and on again brings back its time.
  const lastTime = useLastValue(time) ?? DEFAULT_TIMES[section];

  function toggleReminder(isOn: boolean): void {
    updatePreferences({ [preferenceName]: isOn ? lastTime : null });
    if (isOn && status !== 'granted') void requestPermission();
  }

  return (
    <>
      <Section footer={t(`adhkar.reminders.${section}.footer`)}>
        <SwitchRow
          icon={DAILY_ICONS[section]}
          label={t(`adhkar.reminders.${section}.toggle`)}
          isOn={time !== null}
          onChange={toggleReminder}
        />
        {time !== null && (
          <SettingsRow
            icon="clock"
            label={t(`adhkar.reminders.${section}.time`)}
            value={formatter.formatTimeOfDay(time)}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Section>
      <DateTimePicker
        title={t(`adhkar.reminders.${section}.time`)}
        mode="time"
        value={lastTime}
        isOpen={isPickerOpen}
        onChange={(newTime) => updatePreferences({ [preferenceName]: newTime })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
