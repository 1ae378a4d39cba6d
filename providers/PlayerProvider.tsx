import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { getTranslate } from '@/locales/getTranslate';
import { PlaybackSources } from '@/src/core/application/playback/PlaybackSources';
import { RecitationPlayer } from '@/src/core/application/playback/RecitationPlayer';
import type { LockScreenText } from '@/src/core/application/ports/playback';
import type { ReadonlyStore } from '@/src/core/application/Store';
import { Formatter } from '@/src/core/domain/format/Formatter';
import type { PlayerState, Track } from '@/src/core/domain/playback/playerState';

import { createRequiredContext } from './createRequiredContext';
import { useMedia } from './DownloadProvider';
import { useFeedback } from './FeedbackProvider';
import { useServices } from './ServicesProvider';

const [PlayerContext, usePlayer] = createRequiredContext<RecitationPlayer>('PlayerProvider');

export { usePlayer };

export function PlayerProvider({ children }: PropsWithChildren): ReactNode {
  const { recitationAudio, network, clock, keyValueStore, repositories, preferences } = useServices();
  const { catalogue, manager } = useMedia();
  const { requestConfirmation } = useFeedback();

  // The player outlives every render, so these read the language when they are called.
  function createFormatter(): Formatter {
    return new Formatter(preferences.getState().language, clock.uses24HourClock());
  }

  function describeTrack({ reciter, surah }: Track): LockScreenText {
    return {
      title: createFormatter().formatSurahName(surah),
      artist: reciter.name[preferences.getState().language],
    };
  }

  function confirmCellularStream({ surah }: Track, sizeBytes: number): Promise<boolean> {
    const t = getTranslate(preferences.getState().language);
    const formatter = createFormatter();
    return requestConfirmation({
      title: t('listen.cellular.title'),
      message: t('listen.cellular.message', {
        surah: formatter.formatSurahName(surah),
        size: formatter.formatBytes(sizeBytes),
      }),
      confirmLabel: t('listen.cellular.confirm'),
    });
  }

  const [player] = useState(() => {
    const records = repositories.downloads;
    const sources = new PlaybackSources({ catalogue, manager, records, network, confirmCellularStream });
    const audio = recitationAudio;
    return new RecitationPlayer({ audio, sources, manager, network, clock, keyValueStore, describeTrack });
  });

  useEffect(() => player.connect(), [player]);

  return <PlayerContext value={player}>{children}</PlayerContext>;
}

export function usePlayerStore(): ReadonlyStore<PlayerState> {
  return usePlayer().store;
}

/** Returns a stable function that pauses recitation playback. */
export function usePausePlayback(): () => void {
  return usePlayer().pause;
}
