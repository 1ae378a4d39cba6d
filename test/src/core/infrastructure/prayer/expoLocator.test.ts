import { requestForegroundPermissionsAsync, type LocationPermissionResponse } from 'expo-location';

import { expoLocator } from '@/src/core/infrastructure/prayer/expoLocator';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: async () => ({ coords: { latitude: 53.48, longitude: -2.25, accuracy: 12 } }),
  requestForegroundPermissionsAsync: jest.fn(),
}));

it('returns only the latitude and the longitude', async () => {
  expect(await expoLocator.getPosition()).toEqual({ lat: 53.48, lon: -2.25 });
});

it.each([
  [true, 'denied'],
  [false, 'blocked'],
])('reports a refusal with canAskAgain %s as %s', async (canAskAgain, expectedStatus) => {
  const response = { status: 'denied', granted: false, canAskAgain } as LocationPermissionResponse;
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue(response);
  expect(await expoLocator.requestPermission()).toBe(expectedStatus);
});
