import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { useState } from 'react';
import { Platform, Share, StatusBar, View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PagePager } from '@/components/mushaf/PagePager';
import { AppShell } from '@/components/shell/AppShell';
import { PAGE_TURN_DURATION_MS } from '@/components/ui/motion';
import * as layoutModule from '@/src/core/domain/mushaf/layoutPage';
import { createServices } from '@/src/core/infrastructure/createServices';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import {
  advanceTime,
  launchApp,
  navigateTo,
  pressControl,
  reportLayout,
  typeText,
} from '@/test/support/launchApp';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), loadAsync: jest.fn(async () => {}) }));

const HIDDEN = { includeHiddenElements: true };

async function launchReader(query: string, options?: Parameters<typeof launchApp>[1]) {
  const app = await launchApp(`/reader?${query}`, options);
  await reportLayout('reader-viewport');
  return app;
}

async function swipe(translationX: number, settleMs = PAGE_TURN_DURATION_MS) {
  act(() =>
    fireGestureHandler(getByGestureTestId('page-swipe'), [
      { translationX: 0 },
      { translationX },
      { translationX, velocityX: 0 },
    ]),
  );
  await advanceTime();
  await advanceTime(settleMs);
  await advanceTime();
}

async function fireOnPage(gestureTestId: string, x: number, y: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { x, y },
      { x, y },
    ]),
  );
  await advanceTime();
}

beforeEach(() => jest.mocked(loadAsync).mockResolvedValue());
afterEach(() => jest.restoreAllMocks());

describe('turning pages', () => {
  it.each(['en', 'ar'] as const)(
    'goes from page 50 to 51 on a swipe to the right in %s',
    async (language) => {
      await launchReader('page=50', { preferences: { language } });
      await swipe(300);
      expect(screen.getByTestId('mushaf-page-51')).toBeOnTheScreen();
    },
  );

  it('stays on the page after a short, slow drag', async () => {
    await launchReader('page=50');
    await swipe(40);
    expect(screen.getByTestId('mushaf-page-50')).toBeOnTheScreen();
  });

  it('stays on page 1 on a swipe to the left', async () => {
    await launchReader('page=1');
    await swipe(-300);
    expect(screen.getByTestId('mushaf-page-1')).toBeOnTheScreen();
  });

  it('mounts one new page per turn and keeps three', async () => {
    await launchReader('page=50');
    const layoutPage = jest.spyOn(layoutModule, 'layoutPage');
    await swipe(300);
    expect(layoutPage.mock.calls.map(([content]) => content.page)).toEqual([52]);
    expect(screen.getAllByTestId(/^mushaf-page-/, HIDDEN)).toHaveLength(3);
  });

  it('keeps at most three pages mounted while paging through the whole Mushaf', async () => {
    function NumberedPages() {
      const [page, setPage] = useState(1);
      return (
        <PagePager
          page={page}
          width={390}
          onPageChange={setPage}
          renderPage={(number) => <View testID={`slot-${number}`} />}
        />
      );
    }
    jest.useFakeTimers();
    render(
      <AppShell services={createServices(createFakeDevice())}>
        <NumberedPages />
      </AppShell>,
    );
    await screen.findByTestId('slot-1');

    const mountedCounts = new Set();
    for (let page = 1; page < 604; page += 1) {
      await swipe(300, 0);
      mountedCounts.add(screen.getAllByTestId(/^slot-/, HIDDEN).length);
    }
    expect(screen.getByTestId('slot-604')).toBeOnTheScreen();
    expect(Math.max(...mountedCounts)).toBe(3);
  });

  it('draws no glyph before the font of the page has loaded', async () => {
    await launchApp('/reader?page=200');
    jest
      .mocked(loadAsync)
      .mockImplementation(
        (fontFamily) => new Promise((resolve) => fontFamily !== 'MushafPage200' && resolve()),
      );
    await reportLayout('reader-viewport');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByTestId('mushaf-page-200', HIDDEN)).toBeNull();
  });
});

describe('the saved position', () => {
  it('offers page 77 after reading to it and relaunching', async () => {
    const { device } = await launchReader('page=76');
    await swipe(300);
    await launchApp('/mushaf', { device });
    expect(await screen.findByLabelText('Continue reading, An-Nisa · page 77')).toBeOnTheScreen();
  });

  it('survives a tap on the reading card after a failed read', async () => {
    const { device } = await launchReader('page=77');
    const { services } = await launchApp('/mushaf', {
      device,
      seed: async ({ repositories }) =>
        jest
          .spyOn(repositories.readingPosition, 'getPosition')
          .mockRejectedValueOnce(new Error('disk I/O error')),
    });
    await pressControl(/^Start reading/);
    await reportLayout('reader-viewport');
    expect(await services.repositories.readingPosition.getPosition()).toMatchObject({ page: 77 });
  });

  it('survives a glance at a search result', async () => {
    const { device } = await launchReader('page=77');
    await launchReader('ayah=2:255&words=0', { device });
    await launchApp('/mushaf', { device });
    expect(await screen.findByLabelText('Continue reading, An-Nisa · page 77')).toBeOnTheScreen();
  });

  it('moves once the user reads on from a search result', async () => {
    const { services } = await launchReader('ayah=2:255');
    await swipe(300);
    await swipe(300);
    expect(await services.repositories.readingPosition.getPosition()).toMatchObject({ page: 44 });
  });
});

describe('an ayah', () => {
  it('acceptance check 2: stays bookmarked after a long press and a relaunch', async () => {
    const { device } = await launchReader('page=51');
    await fireOnPage('page-51-long-press', 340, 20);
    await pressControl('Bookmark');
    await launchApp('/bookmarks', { device });
    expect(await screen.findByText('Ali ‘Imran 3:10')).toBeOnTheScreen();
  });

  it('redraws only its own page when selected', async () => {
    await launchReader('page=51');
    const getBounds = jest.spyOn(layoutModule, 'getBoundingRectangle');
    await fireOnPage('page-51-long-press', 340, 20);
    const redrawnAyahs = getBounds.mock.calls.map(([boxes]) => (boxes[0] as layoutModule.WordBox).word.ayah);
    expect(redrawnAyahs).toEqual([10, 11, 12, 13, 14, 15]);
  });

  it('opens its actions on a VoiceOver double tap', async () => {
    await launchReader('page=604');
    fireEvent(screen.getByLabelText(/^Al-Ikhlas 112:1, ق/), 'accessibilityTap');
    expect(await screen.findByLabelText('Share')).toBeOnTheScreen();
  });

  it('closes its sheet when a link opens another screen', async () => {
    await launchReader('page=51');
    await fireOnPage('page-51-long-press', 340, 20);
    await navigateTo('/privacy');
    await advanceTime(250);
    expect(screen.queryByLabelText('Share', HIDDEN)).toBeNull();
  });

  it('is read from its Unicode text, and shared, through a screen reader', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await launchReader('page=604');
    fireEvent(screen.getByLabelText(/^Al-Ikhlas 112:1, ق/), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    await advanceTime();
    await pressControl('Share');
    expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^﴿ق.+﴾\nAl-Ikhlas 112:1$/) });
  });
});

describe('the controls', () => {
  it('hide on a tap', async () => {
    await launchReader('page=50');
    await fireOnPage('page-50-tap', 100, 300);
    expect(screen.queryByLabelText('Focus mode')).toBeNull();
  });

  it('leave only the page in focus mode, until a tap shows the way out', async () => {
    await launchReader('page=50');
    await pressControl('Focus mode');
    await advanceTime(3000);
    expect(screen.queryByRole('button')).toBeNull();
    await fireOnPage('page-50-tap', 100, 300);
    await pressControl('Exit focus mode');
    expect(screen.getByLabelText('Go to')).toBeOnTheScreen();
  });

  it('show the status bar on a screen that opens above focus mode', async () => {
    await launchReader('page=50');
    await pressControl('Focus mode');
    expect(screen.UNSAFE_getAllByType(StatusBar).some(({ props }) => props.hidden)).toBe(true);
    await navigateTo('/privacy');
    expect(screen.UNSAFE_getAllByType(StatusBar).some(({ props }) => props.hidden)).toBe(false);
  });

  it('invert the page slider unless iOS has already mirrored it for an Arabic phone', async () => {
    await launchReader('page=50', { device: { ...createFakeDevice(), deviceLanguageCode: 'ar' } });
    expect(screen.getByTestId('slider-rtl')).toHaveProp('inverted', Platform.OS !== 'ios');
  });

  it('jump to a reference typed in Arabic-Indic digits', async () => {
    await launchReader('page=1');
    await pressControl('Go to');
    await typeText('Surah, ayah, page or juz', '٢:٢٥٥');
    await pressControl('Al-Baqarah 2:255, Page 42');
    expect(await screen.findByTestId('mushaf-page-42')).toBeOnTheScreen();
  });

  it('name the valid range of a reference that does not exist', async () => {
    await launchReader('page=1');
    await pressControl('Go to');
    await typeText('Surah, ayah, page or juz', '2:287');
    expect(screen.getByText('The ayahs of Al-Baqarah run from 1 to 286.')).toBeOnTheScreen();
  });

  it('offer the page as reflowed text at a large text size', async () => {
    const { services } = await launchReader('page=604', { preferences: { textScale: 2 } });
    const { words } = await services.repositories.quran.getAyah({ surah: 112, ayah: 2 });
    fireEvent.press(screen.getByText('Read in large text'));
    expect(await screen.findByText(`${words.join(' ')} ٢`)).toBeOnTheScreen();
  });
});
