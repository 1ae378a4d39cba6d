import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { SettingsRow, SwitchRow } from '@/components/ui/rows';
import { useUpdatePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';
import { PRAYERS, type PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';

/** Chooses the prayers whose alert sounds on a silenced Android phone. */
export function SilentModeRow({ settings }: { settings: PrayerSettings }): ReactNode {
  const { t, formatter } = useLocale();
  const updateSettings = useUpdatePrayerSettings();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('adhan.playsWhenSilent.label');
  const prayerNames = PRAYERS.filter((prayer) => settings.playsWhenSilent[prayer]).map((prayer) =>
    t(`prayer.names.${prayer}`),
  );

  return (
    <>
      <SettingsRow
        icon="mc:alarm"
        label={title}
        description={formatter.joinDetails(...prayerNames) || t('adhan.playsWhenSilent.none')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={title}
        subtitle={t('adhan.playsWhenSilent.description')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {PRAYERS.map((prayer) => (
          <SwitchRow
            key={prayer}
            label={t(`prayer.names.${prayer}`)}
            isOn={settings.playsWhenSilent[prayer]}
            onChange={(isOn) =>
              updateSettings(({ playsWhenSilent }) => ({
                playsWhenSilent: { ...playsWhenSilent, [prayer]: isOn },
              }))
            }
          />
        ))}
      </BottomSheet>
    </>
  );
}
