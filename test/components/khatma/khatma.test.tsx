import { fireEvent, screen } from '@testing-library/react-native';

import { createPlan } from '@/src/core/domain/khatma/planChanges';
import { advanceTime, launchApp, pressControl, setAppState, typeText } from '@/test/support/launchApp';

const PLAN = createPlan(
  'plan',
  { startPage: 1, startDate: '2027-01-10', endDate: '2027-02-08' },
  '2027-01-10',
);

function launchWithPlan(plan = PLAN, url = '/khatma') {
  return launchApp(url, { seed: ({ repositories }) => repositories.khatmaPlans.savePlan(plan) });
}

it('acceptance check 6: a new 30-day plan has 21 pages a day, and 22 after two missed days', async () => {
  const { device } = await launchApp('/khatma/new');
  expect(screen.getByText('21 pages a day')).toBeOnTheScreen();
  await pressControl('Create plan');
  expect(screen.getByText('21 pages · day 1 of 30')).toBeOnTheScreen();

  device.clock.setTime('2027-01-12T12:00:00Z');
  await setAppState('active');

  expect(screen.getByText('22 pages · day 3 of 30')).toBeOnTheScreen();
  expect(screen.getByText(/spread over the days left/)).toBeOnTheScreen();
});

it('creates one plan on a double tap', async () => {
  const { services } = await launchApp('/khatma/new');
  const button = screen.getByLabelText('Create plan');

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(await services.repositories.khatmaPlans.listPlans()).toHaveLength(1);
});

it('keeps both of two changes made before the card refreshes', async () => {
  await launchWithPlan();

  for (const label of ['Mark done', 'Mark done', 'Pause']) fireEvent.press(screen.getByLabelText(label));
  await advanceTime();

  expect(await screen.findByText('Paused at page 22')).toBeOnTheScreen();
});

it('names the valid range at an invalid start page', async () => {
  await launchApp('/khatma/new');

  await typeText('Start page', '605');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a page from 1 to 604.');
  expect(screen.getByLabelText('Create plan')).toBeDisabled();
});

it('shows the next portion after midnight on a daylight saving day', async () => {
  const { device } = await launchWithPlan({ ...PLAN, startDate: '2027-03-28', endDate: '2027-04-26' });
  device.clock.setTime('2027-03-28T22:59:00Z');
  await setAppState('active');
  await pressControl('Mark done');
  expect(screen.getByText('Pages 1–21')).toBeOnTheScreen();

  device.clock.setTime('2027-03-28T23:00:00Z');
  await advanceTime(60_000);

  expect(screen.getByText('Pages 22–42')).toBeOnTheScreen();
});

it('completes the plan at page 604, and starts it again', async () => {
  await launchWithPlan();

  await pressControl('I read up to…');
  await typeText('Last page read', '٦٠٤');
  await pressControl('Save');
  expect(screen.getByText('Khatma complete')).toBeOnTheScreen();
  await pressControl('Start again');

  expect(screen.getByText('Pages read: 0 of 604')).toBeOnTheScreen();
});

it('offers to extend after the end date', async () => {
  await launchWithPlan({ ...PLAN, startDate: '2026-12-01', endDate: '2026-12-30' });

  await pressControl('Extend to 7 February');

  expect(screen.getByText('Pages 1–21')).toBeOnTheScreen();
});

it('reports a failed write and leaves the portion unread', async () => {
  const { device } = await launchWithPlan();
  await device.setUserDatabaseReadOnly(true);

  await pressControl('Mark done');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Today’s portion')).toBeOnTheScreen();
});

it('deletes a plan after a confirmation', async () => {
  await launchWithPlan();

  await pressControl('Delete plan');
  await pressControl('Delete');

  expect(screen.getByText('No khatma plans yet')).toBeOnTheScreen();
});

it('opens the first unread page from Home', async () => {
  const { getUrl } = await launchWithPlan({ ...PLAN, currentPage: 50 }, '/');

  await pressControl('Read today’s khatma portion');

  expect(getUrl()).toBe('/reader?page=50');
});
