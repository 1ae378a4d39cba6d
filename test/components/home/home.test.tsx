import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import { advanceTime, launchApp, pressControl, setAppState } from '@/test/support/launchApp';
import { MAKKAH, seedLocation } from '@/test/support/prayerLocations';

const FRESH_INSTALL = { preferences: { isOnboardingComplete: false } };

afterEach(() => jest.restoreAllMocks());

describe('onboarding', () => {
  it('acceptance check 1: after skipping on a fresh install, Bookmarks shows "No bookmarks"', async () => {
    await launchApp('/', FRESH_INSTALL);
    await pressControl('Skip');
    await pressControl('Bookmarks');
    expect(await screen.findByText('No bookmarks')).toBeOnTheScreen();
  });

  it('applies a language at once and keeps it after a skip', async () => {
    const { services } = await launchApp('/', FRESH_INSTALL);
    await pressControl('العربية');
    await pressControl('تخطٍّ');
    expect(await screen.findByText('السلام عليكم')).toBeOnTheScreen();
    expect(services.preferences.getState()).toMatchObject({ language: 'ar', isOnboardingComplete: true });
  });

  it('keeps the chosen theme after going back a step', async () => {
    await launchApp('/', FRESH_INSTALL);
    await pressControl('Continue');
    await pressControl('Dark');
    await pressControl('Continue');
    await pressControl('Back');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('reaches Home without asking for a permission that the user did not choose', async () => {
    const device = createFakeDevice();
    device.scheduler.permissionStatus = 'undetermined';
    const { getUrl } = await launchApp('/', { device, ...FRESH_INSTALL });
    for (const label of ['Continue', 'Continue', 'Continue', 'Get started']) await pressControl(label);
    expect(getUrl()).toBe('/');
    expect(device.scheduler.permissionStatus).toBe('undetermined');
  });

  it('stays open and says so when its completion cannot be stored', async () => {
    const { device, getUrl } = await launchApp('/', FRESH_INSTALL);
    jest.spyOn(device.keyValueStore, 'multiSet').mockRejectedValue(new Error('disk full'));
    await pressControl('Skip');
    expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(getUrl()).toBe('/onboarding');
  });
});

describe('Home', () => {
  it('changes its date at midnight', async () => {
    const device = createFakeDevice();
    device.clock.setTime('2027-01-10T23:59:30Z');
    await launchApp('/', { device });
    expect(screen.getByText('Sunday, 2 Sha‘ban 1448')).toBeOnTheScreen();
    device.clock.setTime('2027-01-11T00:00:00Z');
    await advanceTime(30_000);
    expect(screen.getByText('Monday, 3 Sha‘ban 1448')).toBeOnTheScreen();
  });

  it('shows the current date and next prayer on return from the background', async () => {
    const { device } = await launchApp('/', { seed: seedLocation(MAKKAH) });
    await setAppState('background');
    device.clock.setTime('2027-01-12T01:00:00Z');
    await setAppState('active');
    expect(screen.getByText('Tuesday, 4 Sha‘ban 1448')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Next prayer.*Fajr/)).toBeOnTheScreen();
  });

  it('continues reading at the saved page', async () => {
    const { getUrl } = await launchApp('/', {
      seed: ({ repositories }) => repositories.readingPosition.savePosition({ page: 77, updatedAt: 0 }),
    });
    await pressControl('Continue reading, An-Nisa · page 77');
    expect(getUrl()).toBe('/reader?page=77');
  });
});

describe('More', () => {
  it.each([
    ['Language, English', 'العربية', { language: 'ar' }],
    ['Theme, Match phone', 'Dark', { theme: 'dark' }],
  ])('stores the choice of the row "%s"', async (rowLabel, optionLabel, expected) => {
    const { services } = await launchApp('/more');
    await pressControl(rowLabel);
    await pressControl(optionLabel);
    expect(services.preferences.getState()).toMatchObject(expected);
  });

  it('enlarges the preview with the text size', async () => {
    await launchApp('/more');
    await pressControl('Text size, 100%');
    fireEvent(screen.getByLabelText('Text size'), 'valueChange', 140);
    await advanceTime();
    await pressControl('Larger text');
    expect(screen.getByText('Al-Fatihah 1:2')).toHaveStyle({ fontSize: 24 });
  });

  it('shows the reminder times', async () => {
    await launchApp('/more', { preferences: { morningReminder: '06:30', eveningReminder: '17:00' } });
    expect(screen.getByLabelText('Adhkar reminders, 06:30 · 17:00')).toBeOnTheScreen();
  });

  it('links to Tanzil from the credits, as its licence requires', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchApp('/more');
    await pressControl('Credits');
    await pressControl('Open tanzil.net');
    expect(openUrl).toHaveBeenCalledWith('https://tanzil.net');
  });
});
