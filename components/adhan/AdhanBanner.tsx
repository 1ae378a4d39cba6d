import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useAdhan } from '@/providers/AdhanProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/useStore';

const MAX_TEXT_SCALE = 1.3;

function PlayingCard({ title, voiceName }: { title: string; voiceName: string }): ReactNode {
  const { t } = useLocale();
  const { player } = useAdhan();
  const insets = useSafeAreaInsets();

  // An automatic screen lock would end the adhan.
  useScreenAwake();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View
      className="absolute inset-x-0 items-center px-3"
      style={{ top: insets.top + 2 }}
      pointerEvents="box-none"
    >
      <View
        className="w-full max-w-[520px] flex-row items-center gap-3 rounded-card border border-border bg-surface p-3"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <IconBadge icon="mc:mosque" size={44} />
        <View className="flex-1">
          <Text weight="semibold" maxScale={MAX_TEXT_SCALE}>
            {title}
          </Text>
          <Text size={13} color="muted" maxScale={MAX_TEXT_SCALE}>
            {voiceName}
          </Text>
        </View>
        <Button
          isCompact
          icon="mc:stop"
          label={t('adhan.stop')}
          accessibilityLabel={t('adhan.stopAdhan')}
          onPress={player.stopAdhan}
        />
      </View>
    </View>
  );
}

/** Floats over every screen while an alarm's adhan plays inside the app. */
export function AdhanBanner(): ReactNode {
  const { language } = useLocale();
  const playback = useStore(useAdhan().player.playback, (state) => state);
  if (!playback?.alarmTitle) return null;
  return <PlayingCard title={playback.alarmTitle} voiceName={playback.voice.name[language]} />;
}
