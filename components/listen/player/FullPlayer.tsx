import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePlayerState } from '@/hooks/listen/usePlayerState';
import { openAyah } from '@/hooks/mushaf/readerLinks';
import { useAyah } from '@/hooks/mushaf/useAyah';
import { useLocale } from '@/providers/LanguageProvider';
import { usePlayer } from '@/providers/PlayerProvider';
import type { Track } from '@/src/core/domain/playback/playerState';
import type { AyahReference } from '@/src/core/domain/quran/types';

import { RepeatAyahButton, TransportButtons } from '../transportButtons';
import { PlayerOptions } from './PlayerOptions';
import { SeekBar } from './SeekBar';
import { TrackCard } from './TrackCard';

function AyahText(reference: AyahReference): ReactNode {
  const { data: ayah } = useAyah(reference);
  return (
    <View className="grow justify-center rounded-card bg-paper p-5">
      <Text typeface="quran" size={28} color="ink" align="center" maxScale={1.4}>
        {ayah?.words.join(' ')}
      </Text>
    </View>
  );
}

function PlayerControls({ surah }: { surah: number }): ReactNode {
  const { t } = useLocale();
  const player = usePlayer();
  return (
    <Card className="gap-3 px-4 pb-4 pt-2">
      <View>
        <SeekBar />
        <View className="flex-row items-center justify-between">
          <RepeatAyahButton />
          <TransportButtons isLarge />
          <IconButton
            icon="book-open"
            variant="plain"
            color="muted"
            accessibilityLabel={t('listen.player.showInMushaf')}
            onPress={() => openAyah({ surah, ayah: player.store.getState().ayah })}
          />
        </View>
      </View>
      <PlayerOptions surah={surah} />
    </Card>
  );
}

/** The ayah scrolls and the controls stay in place: below it in portrait, beside it in landscape. */
export function FullPlayer({ track }: { track: Track }): ReactNode {
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const issue = usePlayerState('issue');
  const ayah = usePlayerState('ayah');
  const scrollView = useRef<ScrollView>(null);
  const isLandscape = width > height;

  // After a long ayah, the next one must not open scrolled to its end.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [ayah]);

  return (
    <View
      className={`flex-1 gap-3 px-4 pt-1 ${isLandscape ? 'flex-row' : ''}`}
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <ScrollView ref={scrollView} className="flex-1 rounded-card" contentContainerClassName="grow gap-3">
        {issue && <Banner tone="warning" message={t(`listen.issue.${issue}`)} />}
        <TrackCard track={track} />
        <AyahText surah={track.surah} ayah={ayah} />
      </ScrollView>
      <View className={isLandscape ? 'flex-1 justify-center' : ''}>
        <PlayerControls surah={track.surah} />
      </View>
    </View>
  );
}
