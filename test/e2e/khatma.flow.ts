import { expect, test } from './PreviewApp';

test('a memoriser plans a khatma, marks the portion done and finds it done after a relaunch', async ({
  app,
}) => {
  await app.launch('/khatma');
  await app.getControl('Start a khatma').click();
  await app.getControl('By pages a day').click();
  await app.getControl('Pages per day').fill('٤');
  await app.getControl('Create plan').click();
  await app.getControl('Mark done').click();
  await expect(app.getText('Today’s portion is done')).toBeVisible();

  await app.relaunch('/khatma');
  await expect(app.getText('Pages read: 4 of 604')).toBeVisible();
  await app.getControl('Undo today’s reading').click();
  await app.getControl('Pause').click();
  await expect(app.getText('Paused at page 1')).toBeVisible();
  await app.getControl('Resume').click();
  await expect(app.getText('Pages 1–4')).toBeVisible();
});
