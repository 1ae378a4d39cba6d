import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { QiblaTracker } from '@/src/core/application/qibla/QiblaTracker';
import { calculateQibla, type Coordinates } from '@/src/core/domain/qibla/calculateQibla';
import { calculateDeclination } from '@/src/core/domain/qibla/heading';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Runs the sensors while the calling screen has focus and the app is visible. Readings do not re-render the caller. */
export function useQiblaTracker({ lat, lon }: Coordinates): QiblaTracker {
  const { compass, clock } = useServices();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const tracker = useMemo(() => {
    const declination = calculateDeclination({ lat, lon }, clock.getTime());
    return new QiblaTracker(compass, calculateQibla({ lat, lon }).bearing, declination);
  }, [compass, clock, lat, lon]);

  useFocusEffect(
    useCallback(() => (isInBackground ? undefined : tracker.startTracking()), [tracker, isInBackground]),
  );
  return tracker;
}
