import { fireEvent, screen } from '@testing-library/react-native';

import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';
import { createWordCard, type WordCard } from '@/src/core/domain/words/wordCard';
import { advanceTime, launchApp, pressControl, setAppState } from '@/test/support/launchApp';

const DUE_CARD = {
  ...createWordCard('due', { surah: 112, ayah: 1, wordIndex: 3 }, '2027-01-10'),
  intervalDays: 10,
};
const TOMORROW_CARD = createWordCard('tomorrow', { surah: 113, ayah: 1, wordIndex: 3 }, '2027-01-11');

function launchWithCards(url: string, cards: WordCard[]) {
  return launchApp(url, { seed: ({ repositories }) => repositories.wordCards.addCards(cards) });
}

it('has no words to review on a fresh install', async () => {
  await launchApp('/my-words');
  expect(await screen.findByText('No words to review')).toBeOnTheScreen();
});

it('hides the word, then shows it in its ayah', async () => {
  const { services } = await launchWithCards('/my-words', [DUE_CARD]);
  const { words } = await services.repositories.quran.getAyah(DUE_CARD);
  expect(await screen.findByLabelText(`${words.slice(0, 3).join(' ')} missing word`)).toBeOnTheScreen();
  await pressControl('Show word');
  expect(screen.getByLabelText(convertToStandardUnicode(words.join(' ')))).toBeOnTheScreen();
});

it('shows the next interval on each answer', async () => {
  await launchWithCards('/my-words', [DUE_CARD]);
  await pressControl('Show word');
  for (const label of ['Again, 1 day', 'Hard, 12 days', 'Good, 25 days']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('ends the deck with the date of the next review', async () => {
  await launchWithCards('/my-words', [DUE_CARD]);
  await pressControl('Show word');
  await pressControl('Good, 25 days');
  expect(screen.getByText(/next review is on Thursday,? 4 February/)).toBeOnTheScreen();
});

it('takes no answer from a double tap on Show word', async () => {
  const { services } = await launchWithCards('/my-words', [DUE_CARD]);
  fireEvent.press(await screen.findByLabelText('Show word'));
  fireEvent.press(screen.getByLabelText(/^Hard/));
  await advanceTime(500);
  expect(await services.repositories.wordCards.listCards()).toEqual([DUE_CARD]);
});

it('keeps the card and reports an answer that could not be saved', async () => {
  const { device } = await launchWithCards('/my-words', [DUE_CARD]);
  await pressControl('Show word');
  await device.setUserDatabaseReadOnly(true);
  await pressControl(/^Good/);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('1 word left')).toBeOnTheScreen();
});

it('deletes a card, and restores its schedule on undo', async () => {
  const { services } = await launchWithCards('/my-words', [DUE_CARD]);
  await pressControl('All words');
  await pressControl(/^Delete .*112:1$/);
  expect(screen.getByText('No words yet')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(await services.repositories.wordCards.listCards()).toEqual([DUE_CARD]);
});

it('appears on Home only once a card falls due', async () => {
  const { device, getUrl } = await launchWithCards('/', [TOMORROW_CARD]);
  expect(screen.queryByLabelText(/^My words/)).toBeNull();

  device.clock.setTime('2027-01-11T00:01:00Z');
  await setAppState('active');
  await pressControl('My words, 1 word to review today');
  expect(getUrl()).toBe('/my-words');
});
