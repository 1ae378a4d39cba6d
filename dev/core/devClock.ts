import type { Clock } from '@/src/core/application/ports/core';

import { createDevControl } from '../controls/registry';

/** The `clock` control takes an ISO instant, from which the time runs on. Empty controls keep the phone's values. */
export function createDevClock(deviceClock: Clock): Clock {
  const startTime = createDevControl('clock');
  const timeZone = createDevControl('timeZone');
  const hourFormat = createDevControl('hourFormat', ['device', '12', '24']);

  const calculateOffset = (): number => Date.parse(startTime.getState()) - deviceClock.getTime() || 0;
  let offsetMs = calculateOffset();
  startTime.subscribe(() => {
    offsetMs = calculateOffset();
  });

  return {
    getTime: () => deviceClock.getTime() + offsetMs,
    getTimeZone: () => timeZone.getState() || deviceClock.getTimeZone(),
    uses24HourClock: () =>
      hourFormat.getState() === 'device' ? deviceClock.uses24HourClock() : hourFormat.getState() === '24',
  };
}
