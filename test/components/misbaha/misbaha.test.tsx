import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DEFAULT_MISBAHA_STATE, type MisbahaState } from '@/src/core/domain/misbaha/misbahaState';
import {
  advanceTime,
  launchApp,
  navigateTo,
  pressControl,
  reportLayout,
  typeText,
} from '@/test/support/launchApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

// Jest has no GL. The Chromium flows draw the real scene.
const mockStrandScene = jest.fn((): null => null);
jest.mock('@/components/misbaha/scene/StrandScene', () => ({ StrandScene: () => mockStrandScene() }));

async function openMisbaha(state: Partial<MisbahaState> = {}) {
  const app = await launchApp('/misbaha', {
    seed: ({ repositories }) => repositories.misbaha.saveState({ ...DEFAULT_MISBAHA_STATE, ...state }),
  });
  await reportLayout('misbaha-stage', { x: 0, y: 0, width: 390, height: 300 });
  return app;
}

async function tapStrand(tapCount = 1) {
  act(() => {
    for (let index = 0; index < tapCount; index += 1) fireGestureHandler(getByGestureTestId('bead-tap'));
  });
  await advanceTime();
}

async function dragBead(...translations: number[]) {
  const events = [0, 0, ...translations, translations.at(-1)].map((translationX) => ({
    translationX,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
  }));
  act(() => fireGestureHandler(getByGestureTestId('bead-drag'), events));
  await advanceTime();
}

function expectCount(text: string) {
  expect(screen.getByLabelText('Bead counter')).toHaveAccessibilityValue({ text });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  mockStrandScene.mockImplementation(() => null);
});

describe('counting', () => {
  it('stores exactly 100 after 100 taps that outrun rendering and writing', async () => {
    const { device } = await openMisbaha();
    await tapStrand(100);
    await launchApp('/misbaha', { device });
    expectCount('1 of 33 · 3 rounds');
  });

  it('counts one bead for a drag of any length', async () => {
    await openMisbaha();
    await dragBead(-40, -120, -240, -360);
    expectCount('1 of 33');
  });

  it('counts a bead that is released past the middle', async () => {
    await openMisbaha();
    await dragBead(-55);
    expectCount('1 of 33');
  });

  it('does not count a bead that is released early', async () => {
    await openMisbaha();
    await dragBead(-25);
    expectCount('0 of 33');
  });

  it('counts by the increment action of a screen reader', async () => {
    await openMisbaha({ count: 4 });
    fireEvent(screen.getByLabelText('Bead counter'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceTime();
    expectCount('5 of 33');
  });

  it('keeps counting when GL fails', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    mockStrandScene.mockImplementation(() => {
      throw new Error('Error creating WebGL context');
    });
    await openMisbaha();
    await tapStrand();
    expect(screen.getByText(/^The 3D beads cannot be shown/)).toBeOnTheScreen();
    expectCount('1 of 33');
  });

  it('reports a failed write and returns to the stored count', async () => {
    const { device } = await openMisbaha({ count: 7 });
    await device.setUserDatabaseReadOnly(true);
    await tapStrand();
    expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
    expectCount('7 of 33');
  });
});

describe('feedback', () => {
  it('gives the bead that reaches the target its own sound and haptic', async () => {
    const { device } = await openMisbaha({ count: 31, styleId: 2 });
    await tapStrand(2);
    expect(device.beadSounds.played).toEqual(['oliveWood', 'targetReached']);
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('plays no sound while muted', async () => {
    const { device } = await openMisbaha();
    await pressControl('Mute bead sounds');
    await tapStrand();
    expect(device.beadSounds.played).toEqual([]);
  });

  it('preloads only the sounds of the chosen style', async () => {
    const { device } = await openMisbaha();
    await pressControl(/^Open cabinet/);
    await pressControl(/^Jade/);
    expect([...device.beadSounds.loadedMaterials]).toEqual(['jade']);
  });

  it('releases the sounds when the screen loses focus', async () => {
    const { device } = await openMisbaha();
    await navigateTo('/cabinet');
    expect(device.beadSounds.loadedMaterials.size).toBe(0);
  });
});

describe('reset and target', () => {
  it('undoes a reset without losing the beads counted since', async () => {
    await openMisbaha({ count: 20 });
    await pressControl('Reset the count');
    await tapStrand();
    expectCount('1 of 33');
    await pressControl('Undo');
    expectCount('21 of 33');
  });

  it('keeps a custom target, typed in Arabic-Indic digits, after a relaunch', async () => {
    const { device } = await openMisbaha({ count: 40 });
    await pressControl('Custom');
    await typeText('Beads in a round', '٥٠٠');
    await pressControl('Set target');
    await launchApp('/misbaha', { device });
    expectCount('40 of 500');
  });

  it('names the valid range for a target outside it', async () => {
    await openMisbaha();
    await pressControl('Custom');
    await typeText('Beads in a round', '10000');
    await pressControl('Set target');
    expect(screen.getByText('Enter a whole number from 1 to 9,999.')).toBeOnTheScreen();
  });
});
