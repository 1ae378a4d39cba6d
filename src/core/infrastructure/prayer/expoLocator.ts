import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Locator } from '../../application/ports/prayer';
import { getPermissionStatus } from '../device/getPermissionStatus';

export const expoLocator: Locator = {
  requestPermission: async () => getPermissionStatus(await requestForegroundPermissionsAsync()),
  isServiceEnabled: () => hasServicesEnabledAsync(),
  async getPosition() {
    // Lower accuracies use only the network on Android, and so find nothing offline.
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
