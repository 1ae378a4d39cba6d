import { useEffect, useState } from 'react';
import { useSharedValue, withSpring, type SharedValue, type WithSpringConfig } from 'react-native-reanimated';

/** Covers the longest closing spring. */
const UNMOUNT_DELAY_MS = 180;

/** Animates `progress` between 0 and 1, and keeps `isMounted` true until the closing animation has ended. */
export function usePresence(
  isOpen: boolean,
  springs: { open: WithSpringConfig; close: WithSpringConfig },
): { isMounted: boolean; progress: SharedValue<number> } {
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    progress.set(withSpring(isOpen ? 1 : 0, isOpen ? springs.open : springs.close));
    if (isOpen) return;
    const timer = setTimeout(() => setIsMounted(false), UNMOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted, progress, springs]);

  return { isMounted, progress };
}
