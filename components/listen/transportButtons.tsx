import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { usePlayerState } from '@/hooks/listen/usePlayerState';
import { useLocale } from '@/providers/LanguageProvider';
import { usePlayer } from '@/providers/PlayerProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { isAyahLoop } from '@/src/core/domain/playback/playerState';

export function PlayButton({ size = 44 }: { size?: number }): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const player = usePlayer();
  const status = usePlayerState('status');
  const isPaused = status === 'paused';
  const isBusy = status === 'loading' || status === 'buffering';
  return (
    <Touchable
      accessibilityLabel={t(isPaused ? 'listen.player.play' : 'listen.player.pause')}
      aria-busy={isBusy}
      onPress={() => (isPaused ? player.play() : player.pause())}
      className="items-center justify-center rounded-full bg-accent"
      style={{ width: size, height: size }}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.onAccent} />
      ) : (
        <Icon name={isPaused ? 'mc:play' : 'mc:pause'} size={Math.round(size * 0.56)} color="onAccent" />
      )}
    </Touchable>
  );
}

/** Previous, play and next. Media controls keep their direction in Arabic, as on the lock screen. */
export function TransportButtons({ isLarge = false }: { isLarge?: boolean }): ReactNode {
  const { t } = useLocale();
  const player = usePlayer();
  const skipProps = { variant: 'plain', size: isLarge ? 52 : 44 } as const;
  return (
    <View className={`flex-row items-center ${isLarge ? 'gap-3' : ''}`} style={{ direction: 'ltr' }}>
      <IconButton
        {...skipProps}
        icon="skip-back"
        accessibilityLabel={t('listen.player.previous')}
        onPress={() => player.skipAyah(-1)}
      />
      <PlayButton size={isLarge ? 68 : 44} />
      <IconButton
        {...skipProps}
        icon="skip-forward"
        accessibilityLabel={t('listen.player.next')}
        onPress={() => player.skipAyah(1)}
      />
    </View>
  );
}

export function RepeatAyahButton(): ReactNode {
  const { t } = useLocale();
  const player = usePlayer();
  const isOn = isAyahLoop(usePlayerState('repeat'));
  return (
    <IconButton
      icon={isOn ? 'mc:repeat-once' : 'repeat'}
      variant={isOn ? 'tinted' : 'plain'}
      color={isOn ? 'accent' : 'muted'}
      isSelected={isOn}
      accessibilityLabel={t('listen.player.repeatAyah')}
      onPress={() => player.toggleAyahLoop()}
    />
  );
}
