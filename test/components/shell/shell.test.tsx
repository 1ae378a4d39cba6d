import { act, screen } from '@testing-library/react-native';

import * as quranIndex from '@/src/core/domain/quran/quranIndex';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import { launchApp, pressControl } from '@/test/support/launchApp';

afterEach(() => jest.restoreAllMocks());

it('switches to Arabic with no restart', async () => {
  const { services } = await launchApp('/mushaf');
  await act(() => services.preferences.update({ language: 'ar' }));
  expect(await screen.findByLabelText('البقرة, مدنية، ٢٨٦ آية')).toBeOnTheScreen();
});

it.each([
  '/nowhere',
  '/reader?page=605',
  '/reader?page=abc',
  '/reader?ayah=2:287',
  '/reader?ayah=1:1&words=x',
])('shows the not-found screen for %s', async (url) => {
  await launchApp(url);
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

it('leaves a database from a newer version untouched and asks for an update', async () => {
  const device = createFakeDevice();
  await device.userConnection.execute('PRAGMA user_version = 99');
  await launchApp('/', { device });
  expect(await screen.findByText('Please update the app')).toBeOnTheScreen();
  expect(await device.userConnection.getAll('SELECT name FROM sqlite_schema')).toEqual([]);
});

it('opens the app on a retry after the database failed to open', async () => {
  const device = createFakeDevice();
  jest.spyOn(device, 'openUserConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp('/mushaf', { device });
  expect(await screen.findByText('Your library could not be opened')).toBeOnTheScreen();
  await pressControl('Try again');
  expect(await screen.findByLabelText(/^Start reading/)).toBeOnTheScreen();
});

it('recovers from a rendering error on a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getPageRange = jest.spyOn(quranIndex, 'getPageRange').mockImplementation(() => {
    throw new Error('injected failure');
  });
  await launchApp('/mushaf');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  getPageRange.mockRestore();
  await pressControl('Try again');
  expect(await screen.findByRole('tab', { name: 'Mushaf' })).toBeOnTheScreen();
});
