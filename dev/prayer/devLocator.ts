import type { Locator } from '@/src/core/application/ports/prayer';

import { createDevControl } from '../controls/registry';
import { IS_BROWSER } from '../isBrowser';

const SAMPLE_POSITION = { lat: 51.5074, lon: -0.1278 };
const SIMULATED_STATES = ['denied', 'blocked', 'disabled', 'timeout'] as const;

/** The `gps` control chooses the phone's own locator, a fix in London, or a failure. */
export function createDevLocator(deviceLocator: Locator): Locator {
  const control = createDevControl('gps', [
    ...(IS_BROWSER ? [] : ['device' as const]),
    'london',
    ...SIMULATED_STATES,
  ]);
  return {
    async requestPermission() {
      const state = control.getState();
      if (state === 'device') return deviceLocator.requestPermission();
      return state === 'denied' || state === 'blocked' ? state : 'granted';
    },
    async isServiceEnabled() {
      const state = control.getState();
      return state === 'device' ? deviceLocator.isServiceEnabled() : state !== 'disabled';
    },
    async getPosition() {
      const state = control.getState();
      if (state === 'device') return deviceLocator.getPosition();
      return state === 'timeout' ? new Promise(() => undefined) : SAMPLE_POSITION;
    },
  };
}
