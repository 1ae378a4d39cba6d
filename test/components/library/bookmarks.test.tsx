import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Language } from '@/src/core/domain/preferences/preferences';
import type { Services } from '@/src/core/infrastructure/createServices';
import { advanceTime, launchApp, pressControl } from '@/test/support/launchApp';

/** Newest first. */
const BOOKMARKS = [
  { id: 'kahf', surah: 18, ayah: 10, createdAt: 3000 },
  { id: 'nas', surah: 114, ayah: 1, createdAt: 2000 },
  { id: 'baqarah', surah: 2, ayah: 255, createdAt: 1000 },
];

function launchBookmarks(language: Language = 'en') {
  return launchApp('/bookmarks', {
    preferences: { language },
    seed: ({ repositories }) =>
      Promise.all(BOOKMARKS.map((bookmark) => repositories.bookmarks.addBookmark(bookmark))),
  });
}

function listStoredBookmarks({ repositories }: Services) {
  return repositories.bookmarks.listRecords({ sort: 'date', offset: 0, limit: 10 });
}

async function swipeCard(ayahKey: string, translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${ayahKey}`), [
      { translationX: 0 },
      { translationX },
      { translationX },
    ]),
  );
  await advanceTime();
  await advanceTime();
}

it('acceptance check 1: shows "No bookmarks" on a fresh install', async () => {
  await launchApp('/mushaf');
  await pressControl('Bookmarks');
  expect(await screen.findByText('No bookmarks')).toBeOnTheScreen();
});

it('opens the ayah of a bookmark', async () => {
  const { getUrl } = await launchBookmarks();
  await pressControl(/^Al-Kahf 18:10, Page 294/);
  expect(decodeURIComponent(getUrl())).toBe('/reader?ayah=18:10');
});

it('switches to Mushaf order', async () => {
  await launchBookmarks();
  await pressControl('Mushaf order');
  const entries = screen.UNSAFE_getAllByProps({ testID: 'library-list' })[0].props.data;
  expect(entries).toMatchObject([{ ayah: { surah: 2 } }, { ayah: { surah: 18 } }, { ayah: { surah: 114 } }]);
});

describe('deleting', () => {
  it.each([
    ['en', -200, 2],
    ['en', -60, 3],
    ['en', 200, 3],
    ['ar', 200, 2],
  ] as const)(
    'in %s, a swipe of %i points leaves %i of 3 bookmarks',
    async (language, distance, expectedCount) => {
      const { services } = await launchBookmarks(language);
      await swipeCard('18:10', distance);
      expect(await listStoredBookmarks(services)).toHaveLength(expectedCount);
    },
  );

  it('works through the screen reader action', async () => {
    await launchBookmarks();
    fireEvent(screen.getByLabelText(/^Al-Kahf/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();
    expect(await screen.findByText('2 bookmarks')).toBeOnTheScreen();
  });

  it('restores each of several quick deletes with its original date', async () => {
    const { services } = await launchBookmarks();
    await swipeCard('18:10', -200);
    await swipeCard('114:1', -200);
    await swipeCard('2:255', -200);
    expect(screen.getByText('No bookmarks')).toBeOnTheScreen();

    fireEvent.press(screen.getAllByLabelText('Undo')[1]);
    await advanceTime();
    expect(await listStoredBookmarks(services)).toEqual([BOOKMARKS[1]]);

    screen.getAllByLabelText('Undo').forEach((button) => fireEvent.press(button));
    await advanceTime();
    expect(await listStoredBookmarks(services)).toEqual(BOOKMARKS);
    expect(await screen.findByText('3 bookmarks')).toBeOnTheScreen();
  });

  it('leaves a usable card when Undo precedes the refresh of the list', async () => {
    const { services, getUrl } = await launchBookmarks();
    jest.spyOn(services.repositories.bookmarks, 'listRecords').mockReturnValueOnce(new Promise(() => {}));
    await swipeCard('18:10', -200);
    await pressControl('Undo');
    await advanceTime(2000);
    await pressControl(/^Al-Kahf 18:10, Page 294/);
    expect(decodeURIComponent(getUrl())).toBe('/reader?ayah=18:10');
  });

  it('can be undone for five seconds', async () => {
    await launchBookmarks();
    await swipeCard('18:10', -200);
    await advanceTime(4800);
    expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
    await advanceTime(200);
    expect(screen.queryByLabelText('Undo')).toBeNull();
  });

  it('keeps the other bookmarks when the app is killed during the undo period', async () => {
    const { device } = await launchBookmarks();
    await swipeCard('18:10', -200);
    const { services } = await launchApp('/bookmarks', { device });
    expect(await listStoredBookmarks(services)).toEqual(BOOKMARKS.slice(1));
  });

  it('reports a failed write and offers no undo', async () => {
    const { device } = await launchBookmarks();
    await device.setUserDatabaseReadOnly(true);
    await swipeCard('18:10', -200);
    expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Undo')).toBeNull();
  });
});
