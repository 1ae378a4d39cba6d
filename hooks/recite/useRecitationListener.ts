import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsAdhanPlaying } from '@/providers/AdhanProvider';
import { usePausePlayback } from '@/providers/PlayerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/useStore';
import {
  RecitationListener,
  type ListenerStatus,
} from '@/src/core/application/recitation/RecitationListener';
import type { RecitationTracker } from '@/src/core/application/recitation/RecitationTracker';

interface Listening {
  listener: RecitationListener;
  status: ListenerStatus;
  resume(): void;
}

/** Listens from mount to unmount, and pauses for the adhan, the background and any screen opened above. */
export function useRecitationListener(tracker: RecitationTracker, modelUri: string): Listening {
  const services = useServices();
  const pausePlayback = usePausePlayback();
  const isAdhanPlaying = useIsAdhanPlaying();
  const [listener] = useState(() => new RecitationListener(services, tracker.applyTranscript));
  const status = useStore(listener.status, (value) => value);

  const resume = useCallback(() => {
    pausePlayback();
    listener.start(modelUri);
  }, [listener, modelUri, pausePlayback]);

  useEffect(() => {
    resume();
    // A download that finishes in the background mounts this hook there.
    if (AppState.currentState === 'background') listener.pause('interrupted');
    // `inactive` is not enough: iOS also reports it for Control Centre and its permission dialog.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') listener.pause('interrupted');
    });
    return () => {
      subscription.remove();
      listener.release();
    };
  }, [listener, resume]);

  useEffect(() => {
    if (isAdhanPlaying) listener.pause('paused');
  }, [isAdhanPlaying, listener, status]);

  useFocusEffect(useCallback(() => () => listener.pause('paused'), [listener]));

  return { listener, status, resume };
}
