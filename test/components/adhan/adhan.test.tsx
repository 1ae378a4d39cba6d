import { act, cleanupAsync, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { Overlay } from '@/components/ui/Overlay';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/createFakeDevice';
import { advanceTime, launchApp, pressControl, setAppState } from '@/test/support/launchApp';
import { LONDON, seedLocation } from '@/test/support/prayerLocations';

const DHUHR_ID = 'prayer:2027-01-10:dhuhr';
const seed = seedLocation(LONDON);

async function deliverAlarm(device: FakeDevice, id: string) {
  act(() => device.scheduler.deliverAlarm(id));
  await advanceTime();
}

describe('voices', () => {
  it('acceptance check 8: the Fajr test alarm plays the Fajr voice', async () => {
    const { device } = await launchApp('/prayer-settings', { seed });
    await pressControl(/^Fajr muezzin/);
    await pressControl(/^Second voice/);
    await pressControl('Close');
    await pressControl('Test the Fajr alarm');
    await deliverAlarm(device, 'test');

    expect(screen.getByLabelText('Muezzin, First voice')).toBeOnTheScreen();
    expect(device.adhanAudio.current?.voiceId).toBe('second');
  });

  it('keeps Fajr recordings out of the main picker', async () => {
    await launchApp('/prayer-settings', { seed });
    await pressControl(/^Muezzin/);
    expect(screen.getAllByLabelText(/^Preview/).map(({ props }) => props.accessibilityLabel)).toEqual([
      'Preview First voice',
      'Preview Second voice',
    ]);
  });

  it('previews a voice until the picker closes', async () => {
    const { device } = await launchApp('/prayer-settings', { seed });
    await pressControl(/^Muezzin/);
    await pressControl('Preview Second voice');
    expect(device.adhanAudio.current?.voiceId).toBe('second');
    await pressControl('Close');
    expect(device.adhanAudio.current).toBeNull();
  });
});

describe('in the foreground', () => {
  it('plays the adhan until Stop is pressed', async () => {
    const { device } = await launchApp('/prayer', { seed });
    await deliverAlarm(device, DHUHR_ID);
    expect(device.adhanAudio.current).toMatchObject({ voiceId: 'first', playsWhenSilent: false });
    await pressControl('Stop the adhan');
    expect(device.adhanAudio.current).toBeNull();
  });

  it('draws the Stop control above an open sheet', async () => {
    const { device } = await launchApp('/prayer', { seed });
    await pressControl('Asr alert, Adhan');
    await deliverAlarm(device, DHUHR_ID);
    expect(within(screen.UNSAFE_getByType(Overlay)).getByLabelText('Stop the adhan')).toBeOnTheScreen();
  });

  it('stops the adhan when the user starts a recitation', async () => {
    const { device } = await launchApp('/listen/first', { seed });
    await deliverAlarm(device, DHUHR_ID);
    await pressControl(/^Al-Fatihah/);
    expect(device.adhanAudio.current).toBeNull();
  });

  it('removes the Stop control when the adhan ends', async () => {
    const { device } = await launchApp('/prayer', { seed });
    await deliverAlarm(device, DHUHR_ID);
    device.adhanAudio.current!.finish();
    await advanceTime();
    expect(screen.queryByLabelText('Stop the adhan')).toBeNull();
  });
});

describe('rescheduling', () => {
  it('follows a prayer’s bell', async () => {
    const { device } = await launchApp('/prayer', { seed });
    await pressControl('Dhuhr alert, Adhan');
    await pressControl(/^Silent/);
    expect(device.scheduler.getAlarm(DHUHR_ID).sound).toEqual({ type: 'none' });
  });

  it('follows the language', async () => {
    const { device, services } = await launchApp('/prayer', { seed });
    await act(() => services.preferences.update({ language: 'ar' }));
    await advanceTime();
    expect(device.scheduler.getAlarm(DHUHR_ID).body).toBe('حان وقت صلاة الظهر في لندن');
  });

  it('leaves a sounding adhan’s segments when iOS launches the app in the background', async () => {
    const device = createFakeDevice();
    device.scheduler.platform = 'ios';
    await launchApp('/prayer', { device, seed });
    device.clock.setTime('2027-01-10T12:09:10Z');
    await launchApp('/prayer', { device, seed: async () => (AppState.currentState = 'background') });
    expect(await device.scheduler.getScheduledIds()).toContain(`${DHUHR_ID}:2`);
  });

  it('adds a day at midnight', async () => {
    const { device } = await launchApp('/prayer-settings', { seed });
    device.clock.setTime('2027-01-11T00:00:00Z');
    await advanceTime(60_000);
    expect(await device.scheduler.getScheduledIds()).toContain('prayer:2027-01-17:isha');
  });
});

describe('permission', () => {
  it('shows the banner and queues nothing until blocked notifications are allowed', async () => {
    const device = createFakeDevice();
    device.scheduler.permissionStatus = 'blocked';
    await launchApp('/prayer', { device, seed });
    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
    expect(device.scheduler.listAlarms()).toEqual([]);

    device.scheduler.permissionStatus = 'granted';
    await setAppState('active');
    expect(screen.queryByText('Notifications are blocked')).toBeNull();
    expect(device.scheduler.listAlarms()).toHaveLength(36);
  });

  it('mentions the silent mode before it asks, then schedules', async () => {
    const device = createFakeDevice();
    device.scheduler.permissionStatus = 'undetermined';
    await launchApp('/prayer', { device, seed });
    expect(screen.getByText(/Fajr sounds even when your phone is silent/)).toBeOnTheScreen();
    await pressControl('Turn on notifications');
    expect(device.scheduler.listAlarms()).toHaveLength(36);
  });
});

it('opens the evening adhkar from a reminder on a cold start, with no location', async () => {
  const { device } = await launchApp('/prayer', { preferences: { eveningReminder: '17:00' } });
  await cleanupAsync();
  device.scheduler.openAlarm('reminder:evening');
  const { getUrl } = await launchApp('/', { device });
  expect(getUrl()).toBe('/hisn/evening');
});
