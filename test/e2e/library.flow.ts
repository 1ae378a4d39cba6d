import { expect, test } from './PreviewApp';

test('a reader writes a reflection, finds it after a relaunch, swipes it away and undoes that', async ({
  app,
}) => {
  await app.launch('/reader?page=51');
  await app.page.getByTestId('mushaf-page-51').waitFor();
  await app.longPress({ x: 340, y: 120 });
  await app.getControl('Write a reflection').click();
  await app.getControl('Your reflection').pressSequentially('Worth remembering');
  await expect(app.getText('17 of 5,000')).toBeVisible();
  await expect(app.getText('Saved')).toBeVisible();

  await app.relaunch('/reflections');
  const card = app.getControl(/^Ali ‘Imran 3:10, .*Worth remembering$/);
  const { y, height } = (await card.boundingBox())!;
  await app.drag({ x: 340, y: y + height / 2 }, { x: 60, y: y + height / 2 });
  await expect(app.getText('No reflections')).toBeVisible();

  await app.getControl('Undo').click();
  await expect(card).toBeInViewport({ ratio: 1 });
});
