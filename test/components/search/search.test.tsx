import { fireEvent, screen } from '@testing-library/react-native';

import { SEARCH_BATCH_SIZE } from '@/src/core/application/search/listSearchResults';
import { advanceTime, launchApp, pressControl, reportLayout, typeText } from '@/test/support/launchApp';

async function searchFor(query: string, options?: Parameters<typeof launchApp>[1]) {
  const app = await launchApp('/search', options);
  await typeText('Search the Quran', query);
  await advanceTime();
  return app;
}

it('acceptance check 3: highlights a word typed without diacritics, and opens its page', async () => {
  const { services, getUrl } = await searchFor('الكوثر');
  const { words } = await services.repositories.quran.getAyah({ surah: 108, ayah: 1 });
  expect(screen.getByTestId('search-match')).toHaveTextContent(words[2]);

  await pressControl(/^Al-Kawthar 108:1, Page 602/);
  await reportLayout('reader-viewport');
  expect(await screen.findByTestId('mushaf-page-602')).toBeOnTheScreen();
  expect(decodeURIComponent(getUrl())).toBe('/reader?ayah=108:1&words=2');
});

it('counts every match and loads further rows as the list scrolls', async () => {
  await searchFor('موسى');
  expect(screen.getByText('131 ayahs')).toBeOnTheScreen();
  const getRowCount = () => screen.UNSAFE_getAllByProps({ testID: 'search-results' })[0].props.data.length;
  const initialRowCount = getRowCount();
  fireEvent(screen.getByTestId('search-results'), 'endReached');
  await advanceTime();
  expect(getRowCount()).toBe(initialRowCount + SEARCH_BATCH_SIZE);
});

it('searches for an example of the prompt', async () => {
  await launchApp('/search');
  await pressControl('الصلاة');
  expect(await screen.findByText('61 ayahs')).toBeOnTheScreen();
});

it.each([
  ['ب', 'A search needs at least 2 letters.'],
  ['ظظظ', 'No matches'],
  ['ا'.repeat(1001), 'A search can have up to 1,000 characters. Please shorten it.'],
  ['2:287', 'The ayahs of Al-Baqarah run from 1 to 286.'],
])('explains a query without results (%#)', async (query, expectedMessage) => {
  await searchFor(query);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('says when the results come from the other spelling, until that one is chosen', async () => {
  await searchFor('الزكوة');
  expect(screen.getByText('Found in Uthmani spelling instead.')).toBeOnTheScreen();
  await pressControl('Uthmani');
  expect(screen.queryByText(/^Found in/)).toBeNull();
});

it('offers to go to a surah by its name', async () => {
  const { getUrl } = await searchFor('yaseen');
  await pressControl(/^Surah Ya-Sin/);
  expect(getUrl()).toBe('/reader?page=440');
});

it('goes to a reference on the return key', async () => {
  const { getUrl } = await searchFor('٢:٢٥٥');
  fireEvent(screen.getByLabelText('Search the Quran'), 'submitEditing');
  await advanceTime();
  expect(decodeURIComponent(getUrl())).toBe('/reader?ayah=2:255');
});

it('recovers when the search text fails to load', async () => {
  await searchFor('الكوثر', {
    seed: async ({ repositories }) =>
      jest.spyOn(repositories.search, 'loadTexts').mockRejectedValueOnce(new Error('I/O')),
  });
  await pressControl('Try again');
  expect(await screen.findByText('1 ayah')).toBeOnTheScreen();
});
