import { fireEvent, screen } from '@testing-library/react-native';

import { encodeBackup } from '@/src/core/domain/backup/backupFormat';
import type { Services } from '@/src/core/infrastructure/createServices';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import { advanceTime, launchApp, navigateTo, pressControl } from '@/test/support/launchApp';
import { FULL_BACKUP, FULL_LIBRARY } from '@/test/support/libraries';

const ENGLISH_CONTENT = encodeBackup({
  ...FULL_BACKUP,
  preferences: { ...FULL_BACKUP.preferences, language: 'en' },
});

function seedLibrary({ repositories }: Services) {
  return repositories.backup.replaceLibrary(FULL_LIBRARY);
}

function createSignedInDevice(content?: Uint8Array) {
  const device = createFakeDevice();
  device.backupAccount.hasTokens = true;
  if (content) device.backupStore.stored = { content, modifiedTime: Date.parse('2026-12-25T09:15:00Z') };
  return device;
}

it('acceptance check 11: bookmarks, reflections and plans return after a reinstall', async () => {
  const { device } = await launchApp('/backup', { seed: seedLibrary });
  await pressControl('Sign in with Google');
  await pressControl('Back up now');
  expect(screen.getByText('10 January 2027, 12:00')).toBeOnTheScreen();

  await launchApp('/backup', { device: { ...createFakeDevice(), backupStore: device.backupStore } });
  await pressControl('Sign in with Google');
  await pressControl('Restore');
  expect(screen.getByLabelText('Bookmarks: 1 in the backup, 0 on this phone')).toBeOnTheScreen();
  await pressControl('Replace my library');

  await navigateTo('/bookmarks');
  expect(await screen.findByText('Al-Baqarah 2:255')).toBeOnTheScreen();
  await navigateTo('/reflections');
  expect(await screen.findByText(/Ease follows/)).toBeOnTheScreen();
  await navigateTo('/khatma');
  expect(await screen.findByText(/day 1 of 30/i)).toBeOnTheScreen();
});

it('refreshes a list that was open during the restore', async () => {
  await launchApp('/bookmarks', { device: createSignedInDevice(ENGLISH_CONTENT) });
  await navigateTo('/backup');
  await pressControl('Restore');
  await pressControl('Replace my library');
  await pressControl('Back');
  expect(screen.getByText('Al-Baqarah 2:255')).toBeOnTheScreen();
});

it('schedules the adhan for the restored location', async () => {
  const { device } = await launchApp('/backup', { device: createSignedInDevice(ENGLISH_CONTENT) });
  await pressControl('Restore');
  await pressControl('Replace my library');
  expect(device.scheduler.listAlarms().some((alarm) => alarm.id.includes('fajr'))).toBe(true);
});

it('publishes the restored page to the reading widget', async () => {
  const { device } = await launchApp('/backup', { device: createSignedInDevice(ENGLISH_CONTENT) });
  await pressControl('Restore');
  await pressControl('Replace my library');
  await advanceTime(5000);
  expect(JSON.stringify(device.homeScreenWidgets.snapshots.reading.at(-1))).toMatch(/page 300/i);
});

it('confirms a restore in the restored language', async () => {
  await launchApp('/backup', { device: createSignedInDevice(encodeBackup(FULL_BACKUP)) });
  await pressControl('Restore');
  await pressControl('Replace my library');
  expect(screen.getByText('استُعيدت مكتبتك')).toBeOnTheScreen();
});

it('changes nothing when the user cancels a restore', async () => {
  const { services } = await launchApp('/backup', { device: createSignedInDevice(ENGLISH_CONTENT) });
  await pressControl('Restore');
  await pressControl('Cancel');
  expect(await services.repositories.backup.countRecords()).toMatchObject({ bookmarks: 0 });
});

it('reports a restore that the database refuses', async () => {
  const { device } = await launchApp('/backup', { device: createSignedInDevice(ENGLISH_CONTENT) });
  await pressControl('Restore');
  await device.setUserDatabaseReadOnly(true);
  await pressControl('Replace my library');
  expect(screen.getByText(/^That did not work/)).toBeOnTheScreen();
  expect(screen.queryByText('Your library is restored')).toBeNull();
});

it('asks a fresh install before overwriting a backup', async () => {
  const { device } = await launchApp('/backup', { device: createSignedInDevice(ENGLISH_CONTENT) });
  await pressControl('Back up now');
  expect(screen.getByText(/already holds a backup from 25 December 2026, 09:15/)).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(device.backupStore.uploadCount).toBe(0);
});

it('contacts Drive neither on opening nor on signing in', async () => {
  const { device } = await launchApp('/backup');
  await pressControl('Sign in with Google');
  expect(device.backupStore.callCount).toBe(0);
});

it('uploads once on a double tap', async () => {
  const { device } = await launchApp('/backup', { device: createSignedInDevice() });
  const button = await screen.findByLabelText('Back up now');
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(device.backupStore.uploadCount).toBe(1);
});

it('explains being offline, and succeeds on a retry', async () => {
  const device = createSignedInDevice();
  device.network.setConnectionType('offline');
  await launchApp('/backup', { device });
  await pressControl('Back up now');
  expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();

  device.network.setConnectionType('wifi');
  await pressControl('Try again');
  expect(screen.getByText('Your library is backed up')).toBeOnTheScreen();
});

it('signs out after a confirmation and keeps the backup', async () => {
  const { device } = await launchApp('/backup', { device: createSignedInDevice(ENGLISH_CONTENT) });
  await pressControl('Sign out');
  fireEvent.press(screen.getByRole('button', { name: 'Sign out', disabled: false }));
  expect(await screen.findByLabelText('Sign in with Google')).toBeOnTheScreen();
  expect(device.backupStore.stored).not.toBeNull();
});

it('offers sign-in again once it has expired', async () => {
  const { device } = await launchApp('/backup', { device: createSignedInDevice() });
  device.backupStore.failureReason = 'signedOut';
  device.backupAccount.hasTokens = false;
  await pressControl('Restore');
  expect(screen.getByText(/sign-in has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign in with Google')).toBeOnTheScreen();
});

it('exports a file in a build without Google sign-in', async () => {
  const device = createFakeDevice();
  device.backupAccount.hasClientId = false;
  await launchApp('/backup', { device });
  expect(screen.queryByLabelText('Sign in with Google')).toBeNull();
  await pressControl('Export file');
  expect(device.backupFiles.file?.name).toBe('quran-companion-2027-01-10.json');
});

it('names the cause of a refused file and keeps the library', async () => {
  const { device, services } = await launchApp('/backup', { seed: seedLibrary });
  device.backupFiles.file = { name: 'backup.json', content: ENGLISH_CONTENT.subarray(0, 400) };
  await pressControl('Import file');
  expect(screen.getByText(/cut off or unreadable/)).toBeOnTheScreen();
  expect(await services.repositories.backup.readLibrary()).toEqual(FULL_LIBRARY);
});
