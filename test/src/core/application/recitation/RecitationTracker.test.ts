import { createTracker, formatVerdicts, getPlainText, recite } from '@/test/support/recitation';

/** Recites Al-Kawthar without its second ayah. */
async function createPromptingTracker() {
  const tracker = await createTracker('108:1', '108:3');
  await recite(tracker, 'إنا أعطيناك الكوثر إن شانئك هو الأبتر');
  return tracker;
}

describe('three skipped words', () => {
  it('pause the reveal at the first of them', async () => {
    const { progress } = await createPromptingTracker();
    expect(progress.getState()).toMatchObject({ revealedCount: 3, prompt: { position: 3, wordCount: 3 } });
  });

  it('can be retried without a trace', async () => {
    const tracker = await createPromptingTracker();
    tracker.answerPrompt('retry');
    await recite(tracker, await getPlainText('108:2', '108:3'));
    expect(formatVerdicts(tracker)).toBe('cccccccccc');
  });

  it('are revealed alone by "show"', async () => {
    const tracker = await createPromptingTracker();
    tracker.answerPrompt('show');
    expect(tracker.progress.getState()).toMatchObject({ revealedCount: 6, prompt: null });
  });

  it('stay skipped when they are read after "show"', async () => {
    const tracker = await createPromptingTracker();
    tracker.answerPrompt('show');
    await recite(tracker, await getPlainText('108:2', '108:3'));
    expect(formatVerdicts(tracker)).toBe('cccssscccc');
  });

  it('release the reveal on "continue"', async () => {
    const tracker = await createPromptingTracker();
    tracker.answerPrompt('continue');
    expect(tracker.progress.getState()).toMatchObject({ revealedCount: 10, prompt: null });
  });

  it('need no answer when the reciter goes back to them', async () => {
    const { prompt } = await recite(await createPromptingTracker(), await getPlainText('108:2'));
    expect(prompt).toBeNull();
  });
});

it('prompts for a skipped ayah before a word that plain spelling splits', async () => {
  const utterances = [await getPlainText('35:3'), await getPlainText('35:5')];
  const { prompt } = await recite(await createTracker('35:3', '35:5'), ...utterances);
  expect(prompt?.wordCount).toBe(11);
});

it('does not prompt for two skipped words', async () => {
  const { prompt } = await recite(await createTracker('110:1', '110:2'), 'إذا جاء والفتح ورأيت الناس');
  expect(prompt).toBeNull();
});

describe('a slip into a similar ayah', () => {
  const SLIP = 'سبح لله ما في السماوات والأرض وهو العزيز الحكيم هو الذي أخرج الذين كفروا من أهل الكتاب';

  it('names the ayah outside the passage', async () => {
    const { prompt } = await recite(await createTracker('57:1', '57:2'), SLIP);
    expect(prompt).toMatchObject({ position: 9, similarAyah: { surah: 59, ayah: 2 } });
  });

  it('names the ayah later in the passage', async () => {
    const transcript = `${await getPlainText('109:1', '109:3')} ${await getPlainText('109:6')}`;
    const { prompt } = await recite(await createTracker('109:1', '109:6'), transcript);
    expect(prompt?.similarAyah).toEqual({ surah: 109, ayah: 6 });
  });

  it('names an ayah that shares words between its differences', async () => {
    const transcript = `${await getPlainText('2:47')} ${await getPlainText('2:123')}`;
    const { prompt } = await recite(await createTracker('2:47', '2:49'), transcript);
    expect(prompt?.similarAyah).toEqual({ surah: 2, ayah: 123 });
  });

  it('needs no answer when the reciter corrects it', async () => {
    const { prompt } = await recite(await createTracker('57:1', '57:2'), SLIP, await getPlainText('57:2'));
    expect(prompt).toBeNull();
  });

  it('is not suspected in unrelated speech', async () => {
    const progress = await recite(
      await createTracker('57:1'),
      'لا تنسوا الإعجاب بالفيديو والاشتراك في القناة',
    );
    expect(progress).toMatchObject({ prompt: null, revealedCount: 0, isSpeechUnclear: true });
  });
});

describe('hints', () => {
  it('count against a word that is then recited', async () => {
    const tracker = await createTracker('108:1');
    tracker.showHint();
    await recite(tracker, 'إنا أعطيناك الكوثر');
    expect(formatVerdicts(tracker)).toBe('scc');
  });

  it('raise no prompt about the words that they showed', async () => {
    const tracker = await createTracker('108:1', '108:2');
    for (let count = 0; count < 3; count += 1) tracker.showHint();
    expect((await recite(tracker, 'فصل لربك وانحر')).prompt).toBeNull();
  });
});

describe('reveal by tap', () => {
  it('stops at the last word', async () => {
    const tracker = await createTracker('108:1');
    for (let count = 0; count < 5; count += 1) tracker.revealNextWord();
    expect(tracker.progress.getState().revealedCount).toBe(3);
  });

  it('removes a stumble that is marked twice', async () => {
    const tracker = await createTracker('108:1');
    tracker.revealNextWord();
    tracker.toggleStumble();
    tracker.toggleStumble();
    expect(formatVerdicts(tracker)).toBe('cpp');
  });
});
