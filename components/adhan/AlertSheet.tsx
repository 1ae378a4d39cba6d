import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import type { IconName } from '@/components/ui/Icon';
import { OptionRow, SwitchRow } from '@/components/ui/rows';
import { useUpdatePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLastValue } from '@/hooks/useLastValue';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { getSelectedVoice, getVoiceSetting } from '@/src/core/domain/adhan/voices';
import {
  ALERT_MODES,
  type AlertMode,
  type Prayer,
  type PrayerSettings,
} from '@/src/core/domain/prayer/prayerSettings';

export const ALERT_MODE_ICONS: Record<AlertMode, IconName> = {
  adhan: 'volume-2',
  beep: 'bell',
  silent: 'bell-off',
};

interface AlertSheetProps {
  settings: PrayerSettings;
  /** Null closes the sheet. */
  prayer: Prayer | null;
  onClose(): void;
}

export function AlertSheet({ settings, prayer: openPrayer, onClose }: AlertSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { scheduler, adhanVoices } = useServices();
  const updateSettings = useUpdatePrayerSettings();
  const prayer = useLastValue(openPrayer);
  if (!prayer) return null;

  const voice = getSelectedVoice(adhanVoices, settings, getVoiceSetting(prayer));
  return (
    <BottomSheet
      title={t('adhan.alertTitle', { prayer: t(`prayer.names.${prayer}`) })}
      isOpen={openPrayer !== null}
      onClose={onClose}
    >
      {ALERT_MODES.map((mode) => (
        <OptionRow
          key={mode}
          icon={ALERT_MODE_ICONS[mode]}
          label={t(`adhan.modes.${mode}.label`)}
          description={t(`adhan.modes.${mode}.description`, { voice: voice.name[language] })}
          isSelected={settings.alertMode[prayer] === mode}
          onPress={() => {
            onClose();
            updateSettings(({ alertMode }) => ({ alertMode: { ...alertMode, [prayer]: mode } }));
          }}
        />
      ))}
      {scheduler.platform === 'android' && settings.alertMode[prayer] !== 'silent' && (
        <View className="mt-2 border-t border-border pt-2">
          <SwitchRow
            label={t('adhan.playsWhenSilent.label')}
            description={t('adhan.playsWhenSilent.description')}
            isOn={settings.playsWhenSilent[prayer]}
            onChange={(isOn) =>
              updateSettings(({ playsWhenSilent }) => ({
                playsWhenSilent: { ...playsWhenSilent, [prayer]: isOn },
              }))
            }
          />
        </View>
      )}
    </BottomSheet>
  );
}
