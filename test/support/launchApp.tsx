import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { AppShell } from '@/components/shell/AppShell';
import type { Preferences } from '@/src/core/domain/preferences/preferences';
import { createServices, type Services } from '@/src/core/infrastructure/createServices';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/createFakeDevice';

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 760 };
const appStateListeners = new Set<(state: AppStateStatus) => void>();

interface LaunchOptions {
  /** Pass the device of an earlier launch to relaunch with its stored data. */
  device?: FakeDevice;
  /** Onboarding counts as complete unless this says otherwise. */
  preferences?: Partial<Preferences>;
  /** Stores data before the first screen. */
  seed?(services: Services): Promise<unknown>;
}

/** Runs timers and promises for `durationMs` of fake time. It does not move the device's clock. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes and providers over a fake device with real SQLite. It kills any running launch. */
export async function launchApp(
  url = '/',
  { device = createFakeDevice(), preferences, seed }: LaunchOptions = {},
) {
  await cleanupAsync();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const services = createServices(device);
  await services.preferences.update({ isOnboardingComplete: true, ...preferences });
  await seed?.(services);
  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppShell services={services}>{children}</AppShell>,
  });
  await advanceTime();
  await advanceTime();
  return { device, services, getUrl: () => view.getPathnameWithParams() };
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

/** Presses the control with this accessibility label, and lets sheets and writes finish. */
export async function pressControl(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime();
  await advanceTime(250);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function navigateTo(url: string) {
  act(() => router.navigate(url as never));
  await advanceTime();
}

/** Jest lays nothing out, so a view that measures itself needs its size reported. */
export async function reportLayout(testId: string, layout = PHONE_LAYOUT) {
  fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent: { layout } });
  await advanceTime();
}
