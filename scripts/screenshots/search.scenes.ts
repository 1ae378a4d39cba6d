import { test } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

const QUERIES = {
  results: 'يا أيها الذين آمنوا',
  'surah-name': 'الرحمن',
  fallback: 'الصلوة',
  reference: '2:255',
  'out-of-range': '2:287',
  'too-short': 'ا',
  'too-long': 'كلمة '.repeat(201),
  'no-matches': 'زقزق',
};

test('search', async ({ app }) => {
  await app.launch('/search');
  await app.getText('Try one of these').waitFor();
  await captureScene(app, 'search-prompt');
  for (const [name, query] of Object.entries(QUERIES)) {
    await app.getControl('Search the Quran').fill(query);
    await captureScene(app, `search-${name}`);
  }
});
