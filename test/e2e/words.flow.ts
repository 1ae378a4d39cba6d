import { expect, test } from './PreviewApp';

test("a memoriser reviews today's words across a relaunch", async ({ app }) => {
  await app.launch('/my-words');
  await app.runAction('Add sample words');
  await app.getControl('Show word').click();
  await app.getControl('Good, 20 days').click();
  await expect(app.getText('2 words left')).toBeVisible();

  await app.relaunch('/my-words');
  for (const answer of ['Hard, 4 days', 'Again, 1 day']) {
    await app.getControl('Show word').click();
    await app.getControl(answer).click();
  }
  await expect(app.getText('No words to review')).toBeVisible();
});
