import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { OptionRow, SettingsRow } from '@/components/ui/rows';
import { useUpdatePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useAdhan } from '@/providers/AdhanProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/useStore';
import { getSelectedVoice, listVoices, type Voice, type VoiceSetting } from '@/src/core/domain/adhan/voices';
import type { PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';

function PreviewButton({ voice }: { voice: Voice }): ReactNode {
  const { t, language } = useLocale();
  const { player, playAdhan } = useAdhan();
  const isPlaying = useStore(player.playback, (playback) => playback?.voice.id === voice.id);

  if (isPlaying) {
    return (
      <IconButton
        icon="mc:stop"
        variant="primary"
        accessibilityLabel={t('adhan.voices.stopPreview')}
        onPress={player.stopAdhan}
      />
    );
  }
  return (
    <IconButton
      icon="mc:play"
      variant="tinted"
      accessibilityLabel={t('adhan.voices.preview', { voice: voice.name[language] })}
      onPress={() => playAdhan({ voice, alarmTitle: null, playsWhenSilent: true })}
    />
  );
}

/** A settings row that opens the picker of one voice setting. */
export function VoiceRow({
  settings,
  setting,
}: {
  settings: PrayerSettings;
  setting: VoiceSetting;
}): ReactNode {
  const { t, language, formatter } = useLocale();
  const { adhanVoices } = useServices();
  const { player } = useAdhan();
  const updateSettings = useUpdatePrayerSettings();
  const [isOpen, setIsOpen] = useState(false);
  const selectedVoice = getSelectedVoice(adhanVoices, settings, setting);
  const title = t(`adhan.voices.${setting}`);

  useEffect(() => (isOpen ? player.stopPreview : undefined), [isOpen, player]);

  function describeVoice({ isFajr, recording }: Voice): string {
    const duration = formatter.formatDuration(recording.durationMs);
    if (setting === 'muezzinId') return duration;
    return formatter.joinDetails(
      t(isFajr ? 'adhan.voices.fajrRecording' : 'adhan.voices.regularRecording'),
      duration,
    );
  }

  return (
    <>
      <SettingsRow
        icon={setting === 'muezzinId' ? 'volume-2' : 'mc:weather-night'}
        label={title}
        description={selectedVoice.name[language]}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {listVoices(adhanVoices, setting).map((voice) => (
          <View key={voice.id} className="flex-row items-center gap-3 py-1">
            <PreviewButton voice={voice} />
            <View className="flex-1">
              <OptionRow
                label={voice.name[language]}
                description={describeVoice(voice)}
                isSelected={voice.id === selectedVoice.id}
                onPress={() => updateSettings({ [setting]: voice.id })}
              />
            </View>
          </View>
        ))}
      </BottomSheet>
    </>
  );
}
