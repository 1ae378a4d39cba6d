import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { POSITION_TIMEOUT_MS } from '@/src/core/application/prayer/findCurrentLocation';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import {
  advanceTime,
  launchApp,
  navigateTo,
  pressControl,
  setAppState,
  typeText,
} from '@/test/support/launchApp';
import { LONDON, MAKKAH, seedLocation } from '@/test/support/prayerLocations';

describe('location', () => {
  it('acceptance check 7: Makkah with Umm al-Qura has Isha 90 minutes after Maghrib', async () => {
    await launchApp('/prayer');
    expect(screen.getByText('Set your location')).toBeOnTheScreen();
    await pressControl('Choose location');
    await typeText('Search for a city', 'مكة');
    await pressControl('Makkah, Saudi Arabia');

    expect(await screen.findByText('Makkah · Umm al-Qura')).toBeOnTheScreen();
    expect(screen.getByLabelText('Maghrib, 17:56')).toBeOnTheScreen();
    expect(screen.getByLabelText('Isha, 19:26')).toBeOnTheScreen();
  });

  it('saves a GPS fix under the name of the nearest city', async () => {
    const { device, services } = await launchApp('/location');
    await pressControl('Use my location');
    expect(await services.repositories.prayerSettings.getSettings()).toMatchObject({
      ...device.locator.position,
      cityLabel: 'Manchester',
    });
  });

  it.each([
    [{ permissionAnswer: 'denied' }, 'Location was not allowed'],
    [{ isEnabled: false }, 'Location services are off'],
    [{ position: null }, 'Your location could not be found'],
  ])('explains the GPS state %j', async (state, message) => {
    const { device } = await launchApp('/location');
    Object.assign(device.locator, state);
    await pressControl('Use my location');
    await advanceTime(POSITION_TIMEOUT_MS);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('links to the settings when the permission is blocked', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { device } = await launchApp('/location');
    device.locator.permissionAnswer = 'blocked';
    await pressControl('Use my location');
    await pressControl('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });

  it('stays on the search when the city cannot be saved', async () => {
    const { device, getUrl } = await launchApp('/location');
    await device.setUserDatabaseReadOnly(true);
    await pressControl('London, United Kingdom');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(getUrl()).toBe('/location');
  });

  it('offers an update after the phone changes time zone, until the user keeps the city', async () => {
    const { device } = await launchApp('/prayer', { seed: seedLocation(LONDON) });
    device.clock.timeZone = 'Asia/Dubai';
    await setAppState('active');
    expect(screen.getByLabelText('Update location')).toBeOnTheScreen();
    await pressControl('Keep London');
    expect(screen.queryByLabelText('Update location')).toBeNull();
  });
});

describe('times', () => {
  it('shows the date and times of Makkah on a phone in New York', async () => {
    const device = createFakeDevice();
    Object.assign(device.clock, { timeZone: 'America/New_York', is24Hour: false });
    device.clock.setTime('2027-01-10T23:00:00Z');
    await launchApp('/prayer', { device, seed: seedLocation(MAKKAH) });
    expect(screen.getByText('Today, 11 January')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Fajr, 5:40\sAM, Next prayer$/)).toBeOnTheScreen();
  });

  it('counts down each second', async () => {
    const { device } = await launchApp('/prayer', { seed: seedLocation(LONDON) });
    device.clock.time += 1000;
    await advanceTime(1000);
    expect(screen.getByText('8:59')).toBeOnTheScreen();
  });

  it('moves to another day with its Hijri date, and back', async () => {
    await launchApp('/prayer', { seed: seedLocation(LONDON) });
    await pressControl('Next day');
    expect(screen.getByText('3 Sha‘ban 1448')).toBeOnTheScreen();
    await pressControl('Back to today');
    expect(screen.getByText('2 Sha‘ban 1448')).toBeOnTheScreen();
  });

  it('labels a polar day as estimated', async () => {
    await launchApp('/prayer', { seed: seedLocation({ ...LONDON, lat: 78.2 }) });
    expect(screen.getByText('Estimated times')).toBeOnTheScreen();
  });

  it('shows an offset from the settings in the table', async () => {
    await launchApp('/prayer-settings', { seed: seedLocation(LONDON) });
    await pressControl(/^Adjust times/);
    await pressControl('Dhuhr one minute later');
    await pressControl('Close');
    await navigateTo('/prayer');
    expect(screen.getByLabelText('Dhuhr, 12:10, Next prayer')).toBeOnTheScreen();
  });
});
