import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import { usePlayerState } from '@/hooks/listen/usePlayerState';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { usePlayer } from '@/providers/PlayerProvider';

import { PlayButton, RepeatAyahButton, TransportButtons } from './transportButtons';

/** The bar takes its height from the screen's content, so its text grows less. */
const MAX_TEXT_SCALE = 1.4;

/** Sits in the layout flow, so it covers nothing. `hasBottomInset` is for the bottom edge of a screen. */
export function AudioBar({ hasBottomInset = false }: { hasBottomInset?: boolean }): ReactNode {
  const { t, formatter, language } = useLocale();
  const insets = useSafeAreaInsets();
  const isLargeText = useLargeText();
  const player = usePlayer();
  const track = usePlayerState('track');
  const ayah = usePlayerState('ayah');
  const issue = usePlayerState('issue');
  const isPaused = usePlayerState('status') === 'paused';
  if (!track) return null;

  const title = formatter.formatAyah({ surah: track.surah, ayah });
  const subtitle = issue ? t(`listen.issue.${issue}`) : track.reciter.name[language];
  return (
    <View
      className="items-center px-3 pt-1"
      style={{ paddingBottom: Math.max(hasBottomInset ? insets.bottom : 0, 8) }}
    >
      <View
        className="w-full max-w-[600px] flex-row items-center gap-1 rounded-card bg-surface pe-2"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <Touchable
          accessibilityLabel={[t('listen.player.open'), title, subtitle].join(', ')}
          onPress={() => router.navigate('/player')}
          className="flex-1 justify-center py-2 ps-4"
          style={{ minHeight: 62 }}
        >
          <Text size={14} weight="semibold" maxScale={MAX_TEXT_SCALE} numberOfLines={1}>
            {title}
          </Text>
          <Text
            size={13}
            color={issue ? 'warning' : 'muted'}
            maxScale={MAX_TEXT_SCALE}
            numberOfLines={issue ? 2 : 1}
          >
            {subtitle}
          </Text>
        </Touchable>
        {isPaused ? (
          <IconButton
            icon="x"
            variant="plain"
            color="muted"
            accessibilityLabel={t('listen.player.close')}
            onPress={() => player.close()}
          />
        ) : (
          <RepeatAyahButton />
        )}
        {isLargeText || issue ? <PlayButton /> : <TransportButtons />}
      </View>
    </View>
  );
}
