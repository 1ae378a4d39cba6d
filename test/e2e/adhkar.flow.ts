import { expect, test } from './PreviewApp';

test('a worshipper finds a dhikr, counts it with 100 rapid taps and finds it counted after a relaunch', async ({
  app,
}) => {
  await app.launch('/adhkar');
  await app.getControl('Search adhkar').fill('سبحان الله وبحمده');
  await app.getControl(/^Evening adhkar, /).click();
  const card = app.page.getByTestId('dhikr-evening.20');
  await expect(card).toBeInViewport({ ratio: 1 });

  await card.getByLabel('Add to favourites').click();
  await card.getByLabel('Count, 100 times').click({ clickCount: 100 });
  await expect(card.getByLabel('Count, 100 of 100')).toBeAttached();
  await expect(card).not.toBeInViewport({ ratio: 1 });
  await expect(app.page.getByTestId('dhikr-evening.21').getByLabel('Count, 10 times')).toBeInViewport();

  await app.relaunch('/adhkar');
  await expect(app.getControl('Evening adhkar, 1 of 23')).toBeVisible();
  await app.getControl('Favourites').click();
  await expect(app.getControl('Count, 100 of 100')).toBeVisible();
});
