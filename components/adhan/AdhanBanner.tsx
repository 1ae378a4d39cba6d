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
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/useStore';

const MAX_TEXT_SCALE = 1.3;
/** Keeps the screen's back button reachable for the length of the adhan. */
const HEADER_CLEARANCE = 64;

interface PlayingCardProps {
  title: string;
  voiceName: string;
  onStop(): void;
}

function PlayingCard({ title, voiceName, onStop }: PlayingCardProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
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
            onPress={onStop}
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

/** Pins the card in the topmost window, which lies outside the router and `AdhanProvider`. */
function PinnedCard({ title, voiceName, onStop }: PlayingCardProps): ReactNode {
  const { pinnedNotice } = useFeedback();

  // An automatic screen lock would end the adhan.
  useScreenAwake();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  useEffect(() => {
    pinnedNotice.setState(<PlayingCard title={title} voiceName={voiceName} onStop={onStop} />);
    return () => pinnedNotice.setState(null);
  }, [pinnedNotice, title, voiceName, onStop]);
  return null;
}

/** Floats over every screen and sheet while an alarm's adhan plays inside the app. */
export function AdhanBanner(): ReactNode {
  const { language } = useLocale();
  const { player } = useAdhan();
  const playback = useStore(player.playback, (state) => state);
  if (!playback?.alarmTitle) return null;
  return (
    <PinnedCard
      title={playback.alarmTitle}
      voiceName={playback.voice.name[language]}
      onStop={player.stopAdhan}
    />
  );
}
