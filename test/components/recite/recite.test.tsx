import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { normalizeText } from '@/src/core/domain/text/normalizeText';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/createFakeDevice';
import { installFakeModel } from '@/test/fakes/media';
import {
  advanceTime,
  launchApp,
  pressControl,
  reportLayout,
  setAppState,
  typeText,
} from '@/test/support/launchApp';
import { LONDON, seedLocation } from '@/test/support/prayerLocations';

const WORD_DURATION_MS = 300;
const FINAL_SILENCE_MS = 1200;

async function launchRecitation(query: string, device = createFakeDevice()) {
  const app = await launchApp(`/recitation?${query}`, { device, seed: installFakeModel });
  await reportLayout('recitation-viewport');
  return app;
}

async function speak({ speech }: FakeDevice, text: string) {
  speech.speak(text);
  await advanceTime(text.split(' ').length * WORD_DURATION_MS + FINAL_SILENCE_MS);
}

/** Returns the Arabic words that a screen reader finds in the ayah. */
function getVisibleWords(ayah: RegExp) {
  return normalizeText(screen.getByLabelText(ayah).props.accessibilityLabel).match(/[\u0621-\u064A]+/g) ?? [];
}

afterEach(() => jest.restoreAllMocks());

describe('the Recite tab', () => {
  it('acceptance check 4: offers the model with a "needs connection" notice when offline', async () => {
    const device = createFakeDevice();
    device.network.setConnectionType('offline');
    await launchApp('/recite', { device });
    expect(await screen.findByText(/needs connection/i)).toBeOnTheScreen();
    expect(screen.getByText('Recitation model')).toBeOnTheScreen();
  });

  it('opens ayahs typed in Arabic-Indic digits', async () => {
    const { getUrl } = await launchApp('/recite');
    await pressControl(/^Choose a passage/);
    await typeText('Find a surah', 'mulk');
    await pressControl(/^Al-Mulk/);
    await typeText('To ayah', '١٢');
    await pressControl('Use this passage');
    await pressControl('Reveal by tap');
    expect(decodeURIComponent(getUrl())).toBe('/recitation?from=67:1&to=67:12&mode=tap');
  });

  it('names the valid range for a page that does not exist', async () => {
    await launchApp('/recite');
    await pressControl(/^Choose a passage/);
    await pressControl('Page');
    await typeText('From page', '605');
    await pressControl('Use this passage');
    expect(screen.getByText('Enter a number from 1 to 604.')).toBeOnTheScreen();
  });

  it('chooses the page of the memorisation ribbon', async () => {
    await launchApp('/recite', {
      seed: ({ repositories }) =>
        repositories.ribbons.saveRibbon({ kind: 'memorisation', page: 562, updatedAt: 1 }),
    });
    await pressControl(/^Memorisation ribbon/);
    expect(screen.getByLabelText(/^Choose a passage, Al-Mulk 1–12/)).toBeOnTheScreen();
  });
});

describe('before reciting', () => {
  it('runs from an ayah of the Mushaf to the end of its surah', async () => {
    const { getUrl } = await launchApp('/reader?page=562');
    await reportLayout('reader-viewport');
    fireEvent(screen.getByLabelText(/^Al-Mulk 67:3,/), 'accessibilityAction');
    await pressControl('Recite from here');
    expect(decodeURIComponent(getUrl())).toBe('/recitation?from=67:3&to=67:30&mode=voice');
  });

  it.each(['from=2:5&to=2:1', 'from=1:8&to=1:9'])('rejects the link %s', async (query) => {
    await launchApp(`/recitation?${query}`);
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });

  it('links to the settings after the microphone is refused', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const device = createFakeDevice();
    Object.assign(device.microphone, { permission: 'undetermined', permissionAnswer: 'blocked' });
    await launchApp('/recitation?from=1:1&to=1:7', { device, seed: installFakeModel });
    await pressControl('Allow the microphone');
    await pressControl('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });

  it('offers a new download when the model fails to load', async () => {
    const device = createFakeDevice();
    device.loadSpeechRecognizer = () => Promise.reject(new Error('invalid model'));
    await launchApp('/recitation?from=1:1&to=1:7', { device, seed: installFakeModel });
    expect(await screen.findByLabelText('Download again')).toBeOnTheScreen();
  });
});

describe('reciting aloud', () => {
  it('acceptance check 5: reveals words progressively offline, and shows an omitted word as skipped', async () => {
    const { device } = await launchRecitation('from=1:1&to=1:1');
    act(() => device.network.setConnectionType('offline'));
    expect(getVisibleWords(/^Al-Fatihah 1:1/)).toEqual([]);

    device.speech.speak('بسم الله الرحيم');
    await advanceTime(2 * WORD_DURATION_MS);
    expect(getVisibleWords(/^Al-Fatihah 1:1/)).toEqual(['بسم', 'الله']);

    await advanceTime(WORD_DURATION_MS + FINAL_SILENCE_MS);
    expect(getVisibleWords(/^Al-Fatihah 1:1/)).toHaveLength(4);
    expect(normalizeText(screen.getByLabelText(/^Skipped: /).props.accessibilityLabel)).toBe(
      'skipped الرحمن',
    );
  });

  it('keeps the progress through a pause in the background', async () => {
    const { device } = await launchRecitation('from=1:1&to=1:2');
    await speak(device, 'بسم الله');
    await setAppState('background');
    expect(device.speech.openStreamCount).toBe(0);

    await setAppState('active');
    await pressControl('Resume');
    await speak(device, 'الرحمن الرحيم');
    await pressControl('Stop');
    expect(await screen.findByLabelText('Correct: 4')).toBeOnTheScreen();
  });

  it('closes the microphone for the adhan', async () => {
    const { device } = await launchApp('/recitation?from=1:1&to=1:2', {
      seed: (services) => Promise.all([installFakeModel(services), seedLocation(LONDON)(services)]),
    });
    await screen.findByText('Begin when you are ready.');
    act(() => device.scheduler.deliverAlarm('prayer:2027-01-10:dhuhr'));
    await advanceTime();
    expect(screen.getByText(/^Paused for the adhan/)).toBeOnTheScreen();
    expect(device.speech.openStreamCount).toBe(0);
  });

  it('asks after a skipped ayah, and shows its words on request', async () => {
    const { device } = await launchRecitation('from=1:3&to=1:5');
    await speak(device, 'الرحمن الرحيم إياك نعبد وإياك نستعين');
    await pressControl('Show the words');
    expect([getVisibleWords(/^Al-Fatihah 1:4/).length, getVisibleWords(/^Al-Fatihah 1:5/).length]).toEqual([
      3, 0,
    ]);
  });

  it('stores nothing when nothing was understood', async () => {
    const { device, services } = await launchRecitation('from=1:1&to=1:2');
    await speak(device, 'ترجمة نانسي قنقر');
    await pressControl('Stop');
    expect(screen.getByText('Nothing was understood')).toBeOnTheScreen();
    expect(await services.repositories.recitationSessions.listRecentSessions(5)).toEqual([]);
  });

  it('frees the microphone and the model on leaving', async () => {
    const { device } = await launchRecitation('from=1:1&to=1:2');
    await speak(device, 'بسم الله');
    await pressControl('Close');
    await pressControl('Leave');
    expect(device.speech).toMatchObject({ openStreamCount: 0, loadedModelCount: 0 });
  });
});

describe('reveal by tap and the summary', () => {
  async function stumbleOnSecondWord(device = createFakeDevice()) {
    const app = await launchApp('/recitation?from=1:2&to=1:7&mode=tap', { device });
    for (const label of ['Next word', 'Next word', 'I stumbled']) await pressControl(label);
    return app;
  }

  it('turns the page after its last word', async () => {
    await launchRecitation('from=1:7&to=2:1&mode=tap');
    for (let count = 0; count < 9; count += 1) {
      act(() =>
        fireGestureHandler(getByGestureTestId('page-1-tap'), [
          { x: 9, y: 9 },
          { x: 9, y: 9 },
        ]),
      );
    }
    await advanceTime(1500);
    expect(screen.getByTestId('mushaf-page-2')).toBeOnTheScreen();
  });

  it('adds a stumbled word to My words', async () => {
    const { services } = await stumbleOnSecondWord();
    await pressControl('Stop');
    await pressControl('Add 1 word to My words');
    expect(await services.repositories.wordCards.listCards()).toMatchObject([
      { surah: 1, ayah: 2, wordIndex: 1 },
    ]);
  });

  it('updates the one stored result when a flag is dismissed', async () => {
    const { services } = await stumbleOnSecondWord();
    await pressControl('Stop');
    await pressControl(/^I was right/);
    expect(await services.repositories.recitationSessions.listRecentSessions(5)).toMatchObject([
      { fromSurah: 1, fromAyah: 2, toSurah: 1, toAyah: 2, correct: 2, mistakes: 0 },
    ]);
  });

  it('says so when the result cannot be stored', async () => {
    const { device } = await stumbleOnSecondWord();
    await device.setUserDatabaseReadOnly(true);
    await pressControl('Stop');
    expect(screen.getByText('This result has not been saved.')).toBeOnTheScreen();
  });
});
