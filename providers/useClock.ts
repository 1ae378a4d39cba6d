import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS, type CivilDate, type Instant } from '@/src/core/domain/time/civilDate';
import { getCivilDate } from '@/src/core/domain/time/timeZone';

import { useServices } from './ServicesProvider';
import { subscribeToForeground } from './subscribeToForeground';

/**
 * Evaluates `select` at each multiple of `intervalMs` and on return to the foreground, and re-renders only
 * when its result changes. `select` receives the time rounded down to `intervalMs`.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  intervalMs: number,
  select: (now: Instant) => Value,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        timer = setTimeout(
          () => {
            scheduleTick();
            notify();
          },
          intervalMs - (clock.getTime() % intervalMs),
        );
      }
      scheduleTick();
      const unsubscribe = subscribeToForeground(notify);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => select(Math.floor(clock.getTime() / intervalMs) * intervalMs));
}

/** Re-renders its caller on every tick, so call it in a leaf component. */
export function useNow(intervalMs: number): Instant {
  return useClockValue(intervalMs, (now) => now);
}

/** Returns the current date in `timeZone`, by default the phone's. */
export function useToday(timeZone?: string): CivilDate {
  const { clock } = useServices();
  return useClockValue(MINUTE_MS, (now) => getCivilDate(now, timeZone ?? clock.getTimeZone()));
}
