import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

/** Keeps the display on while the calling screen has focus. A refusal by the OS only lets it dim as usual. */
export function useScreenAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const activation = activateKeepAwakeAsync(tag);
      activation.catch(() => undefined);
      return () => {
        activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
      };
    }, [tag]),
  );
}
