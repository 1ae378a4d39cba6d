import { getForegroundPermissionsAsync, watchHeadingAsync, type LocationHeadingObject } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Compass, CompassListener } from '../../application/ports/qibla';
import {
  calculateMagneticHeading,
  calculateTilt,
  type HeadingAccuracy,
  type HeadingReading,
  type Vector,
} from '../../domain/qibla/heading';

const SENSOR_INTERVAL_MS = 100;
/** On iOS this level means 20 degrees or better. On Android it is the sensor status "high". */
const BEST_ACCURACY_LEVEL = 3;

interface Subscription {
  remove(): void;
}

function convertHeading({ magHeading, trueHeading, accuracy }: LocationHeadingObject): HeadingReading {
  // Android marks a missing true heading with exactly -1, and a western declination makes valid ones negative.
  const isTrueHeadingMissing = Platform.OS === 'android' ? trueHeading === -1 : trueHeading < 0;
  return {
    magneticHeading: magHeading,
    trueHeading: isTrueHeadingMissing ? null : trueHeading,
    accuracy: accuracy === BEST_ACCURACY_LEVEL ? 'good' : 'low',
  };
}

/** At rest, Android's accelerometer points away from the ground and that of iOS points toward it. */
function getUpVector({ x, y, z }: Vector): Vector {
  return Platform.OS === 'android' ? { x, y, z } : { x: -x, y: -y, z: -z };
}

/** Only expo-location reports accuracy, but without the location permission it gives no heading at all. */
async function startSensors(
  listener: CompassListener,
  addSubscription: (subscription: Subscription) => void,
): Promise<void> {
  if (!(await Magnetometer.isAvailableAsync())) return listener.onUnavailable();

  let up: Vector = { x: 0, y: 0, z: 1 };
  Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  addSubscription(
    Accelerometer.addListener((acceleration) => {
      up = getUpVector(acceleration);
      listener.onTilt(calculateTilt(up));
    }),
  );

  function watchMagnetometer(accuracy: HeadingAccuracy): void {
    Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS);
    addSubscription(
      Magnetometer.addListener((field) => {
        // iOS reports an empty field until the magnetometer is calibrated.
        if (Math.hypot(field.x, field.y, field.z) === 0) return;
        listener.onHeading({
          magneticHeading: calculateMagneticHeading(field, up),
          trueHeading: null,
          accuracy,
        });
      }),
    );
  }

  if (!(await getForegroundPermissionsAsync()).granted) return watchMagnetometer('unknown');
  addSubscription(
    await watchHeadingAsync(
      (heading) => listener.onHeading(convertHeading(heading)),
      // On iOS, strong magnetic interference is an error that ends the heading stream permanently.
      () => watchMagnetometer('low'),
    ),
  );
}

export const expoCompass: Compass = {
  subscribe(listener) {
    const subscriptions: Subscription[] = [];
    let isStopped = false;

    // Sensors start asynchronously, so one can come up after the caller has stopped.
    function addSubscription(subscription: Subscription): void {
      if (isStopped) subscription.remove();
      else subscriptions.push(subscription);
    }

    startSensors(listener, addSubscription).catch(() => listener.onUnavailable());
    return () => {
      isStopped = true;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
