import type { CompassListener, QiblaPorts } from '@/src/core/application/ports/qibla';
import { createQiblaPorts } from '@/src/core/infrastructure/qibla/createQiblaPorts';

import { createDevControl } from '../controls/registry';
import { IS_BROWSER } from '../isBrowser';

const SIMULATED_MODES = ['good', 'low', 'unknown', 'upright', 'silent', 'missing'] as const;
const DEFAULT_HEADING = 95;

/** `compass` selects the phone's sensors or a simulated state, and `heading` takes a simulated true heading. */
export function createDevQiblaPorts(): QiblaPorts {
  const modeControl = createDevControl<(typeof SIMULATED_MODES)[number] | 'device'>(
    'compass',
    IS_BROWSER ? SIMULATED_MODES : ['device', ...SIMULATED_MODES],
  );
  const headingControl = createDevControl('heading');

  function startCompass(listener: CompassListener): (() => void) | undefined {
    const mode = modeControl.getState();
    if (mode === 'device') return createQiblaPorts().compass.subscribe(listener);

    if (mode === 'missing') listener.onUnavailable();
    else if (mode !== 'silent') {
      const heading = Number(headingControl.getState() || DEFAULT_HEADING) || 0;
      listener.onTilt(mode === 'upright' ? 85 : 0);
      listener.onHeading({
        magneticHeading: heading,
        trueHeading: heading,
        accuracy: mode === 'upright' ? 'good' : mode,
      });
    }
    return undefined;
  }

  return {
    compass: {
      subscribe(listener) {
        let stopCompass = startCompass(listener);
        const subscriptions = [modeControl, headingControl].map((control) =>
          control.subscribe(() => {
            stopCompass?.();
            stopCompass = startCompass(listener);
          }),
        );
        return () => {
          stopCompass?.();
          subscriptions.forEach((unsubscribe) => unsubscribe());
        };
      },
    },
  };
}
