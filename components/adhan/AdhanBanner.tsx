import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useAdhan } from '@/providers/AdhanProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/useStore';

const MAX_TEXT_SCALE = 1.3;
/** Keeps the screen's back button reachable for the length of the adhan. */
const HEADER_CLEARANCE = 64;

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
      style={{ top: insets.top + HEADER_CLEARANCE }}
      pointerEvents="box-none"
    >
      <View className="w-full max-w-[520px] rounded-card" style={{ boxShadow: SHADOWS.floating }}>
        <HeroCard className="flex-row items-center gap-3 border border-border py-3 pe-3 ps-4">
          <Icon name="mc:mosque" size={28} color="heroGold" />
          <View className="flex-1">
            <Text weight="semibold" color="onHero" maxScale={MAX_TEXT_SCALE}>
              {title}
            </Text>
            <Text size={13} color="onHeroMuted" maxScale={MAX_TEXT_SCALE}>
              {voiceName}
            </Text>
          </View>
          <Touchable
            accessibilityLabel={t('adhan.stopAdhan')}
            onPress={player.stopAdhan}
            className="flex-row items-center gap-1 rounded-control bg-on-hero pe-4 ps-3"
          >
            <Icon name="mc:stop" color="heroEnd" />
            <Text size={14} weight="semibold" color="heroEnd" maxScale={MAX_TEXT_SCALE}>
              {t('adhan.stop')}
            </Text>
          </Touchable>
        </HeroCard>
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
