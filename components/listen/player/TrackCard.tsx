import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SurahName } from '@/components/mushaf/SurahName';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useReciters } from '@/hooks/downloads/useCatalogue';
import { usePlayerState } from '@/hooks/listen/usePlayerState';
import { useLocale } from '@/providers/LanguageProvider';
import { usePlayer } from '@/providers/PlayerProvider';
import type { Track } from '@/src/core/domain/playback/playerState';
import { getSurah } from '@/src/core/domain/quran/quranIndex';

import { MediaQueryView } from '../MediaQueryView';

function ReciterOptions({ currentId, onDone }: { currentId: string; onDone(): void }): ReactNode {
  const { t, language } = useLocale();
  const player = usePlayer();
  return (
    <MediaQueryView query={useReciters()}>
      {(reciters) =>
        reciters.map((reciter) => (
          <OptionRow
            key={reciter.id}
            label={reciter.name[language]}
            description={t(`listen.styles.${reciter.style}`)}
            isSelected={reciter.id === currentId}
            onPress={() => {
              onDone();
              if (reciter.id !== currentId) void player.changeReciter(reciter);
            }}
          />
        ))
      }
    </MediaQueryView>
  );
}

export function TrackCard({ track: { reciter, surah } }: { track: Track }): ReactNode {
  const { t, formatter, language } = useLocale();
  const ayah = usePlayerState('ayah');
  const [isReciterSheetOpen, setIsReciterSheetOpen] = useState(false);
  const position = t('listen.player.ayahOfCount', { ayah, ayahCount: getSurah(surah).ayahCount });
  return (
    <HeroCard className="items-center px-4 pb-3 pt-3">
      <SurahName surah={surah} size={52} color="heroGold" hasSurahWord />
      <Text role="heading" weight="semibold" color="onHero" align="center" maxScale={1.5}>
        {formatter.joinDetails(formatter.formatSurahName(surah), position)}
      </Text>
      <Touchable
        accessibilityLabel={`${t('listen.player.changeReciter')}, ${reciter.name[language]}`}
        onPress={() => setIsReciterSheetOpen(true)}
        className="mt-1 max-w-full justify-center"
      >
        <View className="flex-row items-center gap-1.5 rounded-full bg-hero-chip py-1.5 pe-3 ps-4">
          <Text size={14} weight="medium" color="onHero" maxScale={1.5} className="shrink">
            {reciter.name[language]}
          </Text>
          <Icon name="chevron-down" size={16} color="onHero" />
        </View>
      </Touchable>
      <BottomSheet
        title={t('listen.player.changeReciter')}
        isOpen={isReciterSheetOpen}
        onClose={() => setIsReciterSheetOpen(false)}
      >
        <ReciterOptions currentId={reciter.id} onDone={() => setIsReciterSheetOpen(false)} />
      </BottomSheet>
    </HeroCard>
  );
}
