import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '@/test/support/launchApp';

it('shows "No bookmarks" on a fresh install', async () => {
  await launchApp('/mushaf');
  await pressControl('Bookmarks');
  expect(await screen.findByText('No bookmarks')).toBeOnTheScreen();
});
