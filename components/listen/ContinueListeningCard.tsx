import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLastPlayed } from '@/hooks/listen/useLastPlayed';
import { useLocale } from '@/providers/LanguageProvider';
import { usePlayer } from '@/providers/PlayerProvider';

export function ContinueListeningCard(): ReactNode {
  const { t, formatter, language } = useLocale();
  const player = usePlayer();
  const { data: lastPlayed } = useLastPlayed();
  if (!lastPlayed) return null;

  const title = formatter.formatAyah(lastPlayed);
  const reciterName = lastPlayed.reciter.name[language];
  return (
    <Touchable
      accessibilityLabel={[t('listen.continueListening'), title, reciterName].join(', ')}
      onPress={() => player.playTrack(lastPlayed, lastPlayed.ayah, lastPlayed.positionMs)}
      className="flex-row items-center gap-3 rounded-card bg-accent-tint px-5 py-4"
    >
      <View className="flex-1">
        <Text size={13} weight="medium" color="accent">
          {t('listen.continueListening')}
        </Text>
        <Text weight="semibold">{title}</Text>
        <Text size={13} color="muted">
          {reciterName}
        </Text>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-accent">
        <Icon name="mc:play" size={24} color="onAccent" />
      </View>
    </Touchable>
  );
}
