import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import { advanceTime, launchApp, pressControl, typeText } from '@/test/support/launchApp';
import { LONDON, seedLocation } from '@/test/support/prayerLocations';

const getCounter = (id: string) => within(screen.getByTestId(`dhikr-${id}`)).getByLabelText(/^Count, /);

async function tapCounter(id: string, tapCount = 1) {
  const counter = getCounter(id);
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) fireEvent.press(counter);
  await advanceTime();
}

async function pickTime(hours: number, minutes: number) {
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker' as never),
    'valueChange',
    {},
    new Date(2001, 0, 15, hours, minutes),
  );
  if (Platform.OS === 'ios') await pressControl('Done');
  await advanceTime(1000);
}

it('acceptance check 12: a title typed without diacritics finds and opens its chapter', async () => {
  const { getUrl } = await launchApp('/adhkar', { preferences: { language: 'ar' } });

  await typeText('ابحث في الأذكار', 'اذكار الاستيقاظ');
  await pressControl(/^أذكار الاستيقاظ من النوم/);

  expect(getUrl()).toBe('/hisn/1');
});

it('counts 100 rapid taps as exactly 100', async () => {
  await launchApp('/hisn/84');

  await tapCounter('84.1', 99);
  expect(getCounter('84.1')).toHaveAccessibleName('Count, 99 of 100');
  await tapCounter('84.1');

  expect(getCounter('84.1')).toHaveAccessibleName('Count, 100 of 100');
});

it('shows each stored tap while the taps outpace a slow database', async () => {
  const { services } = await launchApp('/hisn/84');
  const { dhikrProgress } = services.repositories;
  const listProgress = dhikrProgress.listProgress.bind(dhikrProgress);
  jest
    .spyOn(dhikrProgress, 'listProgress')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 200)).then(listProgress));

  for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) await tapCounter('84.1');

  expect(getCounter('84.1')).toHaveAccessibleName('Count, 5 of 100');
});

it('completes a chapter and starts it again', async () => {
  await launchApp('/hisn/124');
  await tapCounter('124.1', 10);
  expect(screen.getByText('Chapter completed')).toBeOnTheScreen();

  await pressControl('Start again');
  await pressControl('Reset');

  expect(getCounter('124.1')).toHaveAccessibleName('Count, 3 times');
});

it('resets the counters when the screen stays open past midnight', async () => {
  const { device } = await launchApp('/hisn/17');
  await tapCounter('17.1', 2);

  device.clock.setTime('2027-01-11T00:00:00Z');
  await advanceTime(60_000);

  expect(getCounter('17.1')).toHaveAccessibleName('Count, 3 times');
});

it('does not show a tap that could not be stored', async () => {
  const { device } = await launchApp('/hisn/17');
  await device.setUserDatabaseReadOnly(true);

  await tapCounter('17.1');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(getCounter('17.1')).toHaveAccessibleName('Count, 3 times');
});

it('keeps a favourite across a relaunch, and restores a removed one with Undo', async () => {
  const { device } = await launchApp('/hisn/7');
  await pressControl('Add to favourites');

  await launchApp('/adhkar', { device });
  await pressControl('Favourites');
  await pressControl('Remove from favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  await pressControl('Undo');

  expect(screen.getByTestId('dhikr-7.1')).toBeOnTheScreen();
});

it('shows today’s progress on Home without reading the Hisn text', async () => {
  const readSpies: jest.SpyInstance[] = [];
  await launchApp('/', {
    seed: ({ repositories: { hisn, dhikrProgress } }) => {
      for (const name of ['listChapters', 'listSectionAdhkar', 'listSearchableAdhkar'] as const) {
        readSpies.push(jest.spyOn(hisn, name));
      }
      return dhikrProgress.incrementCount({ id: 'morning.1', target: 1 }, '2027-01-10');
    },
  });

  expect(screen.getByLabelText('Morning adhkar, 1 of 25')).toBeOnTheScreen();
  expect(screen.getByLabelText('Evening adhkar, 23 adhkar')).toBeOnTheScreen();
  expect(readSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

it.each(['/hisn/133', '/hisn/noon'])('shows the not-found screen for %s', async (url) => {
  await launchApp(url);

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

describe('reminders', () => {
  it('schedules a reminder at the chosen time beside the adhans', async () => {
    const { device } = await launchApp('/reminders', { seed: seedLocation(LONDON) });
    await advanceTime(1000);
    const adhanAlarms = device.scheduler.listAlarms();

    await pressControl('Morning reminder');
    await pressControl(/^Morning time/);
    await pickTime(7, 15);

    expect(adhanAlarms).not.toEqual([]);
    expect(device.scheduler.listAlarms()).toEqual([
      ...adhanAlarms,
      expect.objectContaining({
        url: '/hisn/morning',
        trigger: expect.objectContaining({ timeOfDay: '07:15' }),
      }),
    ]);
  });

  it('opens the evening adhkar when their reminder is tapped', async () => {
    const { device, getUrl } = await launchApp('/', { preferences: { eveningReminder: '17:00' } });
    await advanceTime(1000);

    act(() => device.scheduler.openAlarm(device.scheduler.listAlarms()[0].id));
    await advanceTime();

    expect(getUrl()).toBe('/hisn/evening');
  });

  it('asks for permission when switched on, and explains a refusal', async () => {
    const device = createFakeDevice();
    device.scheduler.permissionStatus = 'undetermined';
    device.scheduler.permissionAnswer = 'blocked';
    await launchApp('/reminders', { device });

    await pressControl('Evening reminder');

    expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
  });
});
