import fc from 'fast-check';

import { getAyahReference } from '@/src/core/domain/quran/quranIndex';
import { getAyahKey } from '@/src/core/domain/quran/references';
import { createTracker, formatVerdicts, getPlainText, listAyahs, recite } from '@/test/support/recitation';

async function getVerdicts(range: string, ...utterances: string[]) {
  const [from, to] = range.split('-');
  const tracker = await createTracker(from, to);
  await recite(tracker, ...utterances);
  return formatVerdicts(tracker);
}

describe('a correct recitation', () => {
  it.each([
    ['vowels, punctuation and an ayah number', '108:1', '١. إِنَّا، أَعْطَيْنَاكَ الْكَوْثَرَ!'],
    [
      "the isti'adhah and the basmalah",
      '108:1',
      'أعوذ بالله من الشيطان الرجيم بسم الله الرحمن الرحيم إنا أعطيناك الكوثر',
    ],
    ['the tasdiq', '108:3', 'إن شانئك هو الأبتر صدق الله العظيم'],
    [
      'the takbir and basmalah between surahs',
      '93:11-94:1',
      'وأما بنعمة ربك فحدث الله أكبر بسم الله الرحمن الرحيم ألم نشرح لك صدرك',
    ],
    ['a phrase repeated after a breath', '110:1', 'إذا جاء نصر الله نصر الله والفتح'],
    ['two words merged', '109:6', 'لكم دينكم وليدين'],
    ['two short words merged with a letter lost', '114:5', 'الذي يوسوس فصدور الناس'],
    ['one word split', '108:2', 'فصل لربك و انحر'],
    ['a word that plain spelling writes as two', '109:1', 'قل يا أيها الكافرون'],
    ['a doubled letter', '111:1', 'تبت يدا أبي لهب وتبب'],
    ['a stammered start of a word', '108:1', 'إنا أعطي أعطيناك الكوثر'],
    ['letter names', '19:1', 'كاف ها يا عين صاد'],
    ['letter names with hamza', '20:1', 'طاء هاء'],
    ['letter names joined into a word of the Quran', '36:1', 'ياسين'],
    ['letter names in two ayahs', '42:1-42:2', 'حا ميم عين سين قاف'],
  ])('is not flagged with %s', async (_name, range, transcript) => {
    expect(await getVerdicts(range, transcript)).toMatch(/^c+$/);
  });

  it.each(['55:1-55:78', '77:1-77:50', '109:1-109:6', '2:1-2:40'])(
    'is not flagged over %s, an ayah a breath',
    async (range) => {
      const [from, to] = range.split('-');
      const utterances = (await listAyahs(from, to)).map(({ textPlain }) => textPlain);
      expect(await getVerdicts(range, ...utterances)).toMatch(/^c+$/);
    },
  );

  it('is not flagged when the refrain before a one-word ayah is repeated', async () => {
    const [refrain, shortAyah] = [await getPlainText('55:63'), await getPlainText('55:64')];
    expect(await getVerdicts('55:63-55:65', refrain, refrain, shortAyah, refrain)).toMatch(/^c+$/);
  });

  it('is not flagged when a repeated ayah begins like the next one', async () => {
    const transcript = `${await getPlainText('109:1', '109:3')} ${await getPlainText('109:3')}`;
    expect(await getVerdicts('109:1-109:6', transcript)).toMatch(/^c{12}p+$/);
  });

  it('is not flagged with a breath between letter names', async () => {
    expect(await getVerdicts('40:1-40:2', 'بسم الله الرحمن الرحيم حا', 'ميم', 'تنزيل الكتاب')).toBe(
      'pccpppp',
    );
  });

  it('is not flagged when transcribed in Uthmani spelling', async () => {
    const [{ textUthmani }] = await listAyahs('2:43');
    expect(await getVerdicts('2:43', textUthmani)).toMatch(/^c+$/);
  });

  it('is not flagged when the reciter goes back an ayah after a breath', async () => {
    expect(
      await getVerdicts(
        '108:1-108:3',
        await getPlainText('108:1', '108:2'),
        await getPlainText('108:2', '108:3'),
      ),
    ).toMatch(/^c+$/);
  });
});

describe('errors', () => {
  it.each([
    ['an omitted word is skipped', '110:1', 'إذا جاء الله والفتح', 'ccscc'],
    ['a near word is a mistake', '110:1', 'إذا جاء نظر الله والفتح', 'ccmcc'],
    ['a wholly different word is one mistake', '110:1', 'إذا جاء وعد الله والفتح', 'ccmcc'],
    ['an added word is extra', '110:1', 'إذا جاء اليوم نصر الله والفتح', 'ccccc+'],
    ['a different last word is a mistake', '110:1', 'إذا جاء نصر الله والمغفرة', 'ccccm'],
    ['the words after an early stop are pending', '110:1', 'إذا جاء', 'ccppp'],
    [
      'the basmalah is required in 27:30',
      '27:30-27:31',
      'إنه من سليمان وإنه ألا تعلوا علي وأتوني مسلمين',
      'ccccssssccccc',
    ],
    ['a correct retry clears a mistake', '110:1', 'إذا جاء وعد جاء نصر الله والفتح', 'ccccc'],
  ])('%s', async (_name, range, transcript, expected) => {
    expect(await getVerdicts(range, transcript)).toBe(expected);
  });

  it('clears a skipped word that is recited in a later breath', async () => {
    expect(await getVerdicts('110:1', 'إذا جاء الله والفتح', 'نصر الله والفتح')).toBe('ccccc');
  });

  it('takes a repeated ayah as its nearest later copy', async () => {
    const transcript = `${await getPlainText('55:13', '55:14')} ${await getPlainText('55:16')}`;
    expect(await getVerdicts('55:13-55:18', transcript)).toMatch(/^c{9}s{6}c{4}p+$/);
  });

  it('counts another word of the Quran within the threshold as correct, with a mark to check it', async () => {
    const tracker = await createTracker('102:3');
    const { alignment } = await recite(tracker, 'كلا سوف يعلمون');
    expect(formatVerdicts(tracker)).toBe('ccc');
    expect(alignment.marks.get(2)).toEqual({ kind: 'similar', heardText: 'يعلمون' });
  });
});

describe('speech that was not understood', () => {
  it.each(['ترجمة نانسي قنقر', 'Thank you for watching', '', 'لا لا لا لا لا لا', 'نلتقي في الحلقة القادمة'])(
    'flags nothing for "%s"',
    async (transcript) => {
      expect(await getVerdicts('110:2', transcript)).toMatch(/^p+$/);
    },
  );

  it('does not call the words skipped that a failed utterance covered', async () => {
    expect(await getVerdicts('108:1-108:3', 'إنا أعطيناك الكوثر', 'موسيقى', 'إن شانئك هو الأبتر')).toBe(
      'cccpppcccc',
    );
  });

  it('does not flag a garbled stretch inside an utterance', async () => {
    expect(await getVerdicts('108:1-108:3', 'إنا أعطيناك الكوثر بمبم زززك ططه إن شانئك هو الأبتر')).toBe(
      'cccpppcccc',
    );
  });

  it.each([
    ['a word that Stop cut short', ['إنا أعطيناك الكو'], 'ccpppppppp'],
    ['a hallucination after an ayah', ['إنا أعطيناك الكوثر شكرا'], 'cccppppppp'],
    ['a hallucination before an ayah', ['إنا أعطيناك الكوثر', '[موسيقى] فصل لربك وانحر'], 'ccccccpppp'],
    ['an ayah heard as one unknown token', ['إنا أعطيناك الكوثر موسيقى إن شانئك هو الأبتر'], 'cccpppcccc'],
    [
      'an ayah heard as the basmalah',
      ['إنا أعطيناك الكوثر', 'بسم الله الرحمن الرحيم', 'إن شانئك هو الأبتر'],
      'cccpppcccc',
    ],
    [
      'a transcript with many unknown tokens',
      ['إنا أعطيناك الكوسار فصل لرابيك وانهور إن شانئك هو الأبتر'],
      'ccpcppcccc',
    ],
  ])('does not flag %s', async (_name, utterances, expected) => {
    expect(await getVerdicts('108:1-108:3', ...utterances)).toBe(expected);
  });

  it('does not flag the words before a loop of a later word', async () => {
    expect(await getVerdicts('110:1', 'إذا جاء', 'الله الله الله الله')).toBe('ccppp');
  });

  it('does not call an ayah skipped when the refrain follows its failed utterance', async () => {
    const utterances = [
      await getPlainText('55:16'),
      'موسيقى',
      await getPlainText('55:18'),
      await getPlainText('55:19'),
    ];
    expect(await getVerdicts('55:16-55:19', ...utterances)).toMatch(/^c{4}p+c{3,}$/);
  });

  it('does not call an ayah skipped when the next one begins with the same words', async () => {
    expect(
      await getVerdicts(
        '81:1-81:4',
        await getPlainText('81:1', '81:2'),
        'موسيقى',
        await getPlainText('81:4'),
      ),
    ).toBe('ccccccpppccc');
  });

  it('does not flag Latin text', async () => {
    expect(await getVerdicts('110:1', 'إذا جاء nasr الله والفتح')).toBe('ccpcc');
  });
});

describe('partial hypotheses', () => {
  it('never flags the last token', async () => {
    const tracker = await createTracker('108:1');
    tracker.applyTranscript('إنا أعطيناك الكو', 'partial');
    expect(formatVerdicts(tracker)).toBe('ccp');
  });

  it("reveals nothing for a word of the isti'adhah that the passage also contains", async () => {
    const tracker = await createTracker('113:1');
    tracker.applyTranscript('أعوذ با', 'partial');
    expect(tracker.progress.getState().revealedCount).toBe(0);
  });

  it('does not call words skipped that the final transcript lost', async () => {
    const tracker = await createTracker('108:1', '108:3');
    tracker.applyTranscript(await getPlainText('108:1', '108:2'), 'partial');
    await recite(tracker, await getPlainText('108:1'), await getPlainText('108:3'));
    expect(formatVerdicts(tracker)).toBe('cccpppcccc');
  });

  it('flags nothing where a long utterance is cut and overlapped', async () => {
    const tracker = await createTracker('110:2');
    tracker.applyTranscript('ورأيت الناس يدخلون في دي', 'cut');
    tracker.applyTranscript('لون في دين الله أفواجا', 'final');
    expect(formatVerdicts(tracker)).toBe('ccccccc');
  });

  it('end in the verdicts of the whole transcript, and never hide a revealed word', async () => {
    const editArbitrary = fc.record({
      index: fc.nat(),
      removedCount: fc.integer({ min: 0, max: 4 }),
      inserted: fc.array(fc.constantFrom('الله', 'من', 'حاسوب', 'يعلمون', 'music'), { maxLength: 3 }),
    });
    const property = fc.asyncProperty(
      fc.integer({ min: 1, max: 6235 }),
      fc.array(editArbitrary, { maxLength: 3 }),
      fc.integer({ min: 2, max: 25 }),
      async (ayahId, edits, letterStep) => {
        const [from, to] = [ayahId, ayahId + 1].map((id) => getAyahKey(getAyahReference(id)));
        const words = (await getPlainText(from, to)).split(' ');
        edits.forEach(({ index, removedCount, inserted }) =>
          words.splice(index % (words.length + 1), removedCount, ...inserted),
        );
        const transcript = words.join(' ');
        const [whole, incremental] = [await createTracker(from, to), await createTracker(from, to)];
        const revealedCounts: number[] = [];
        incremental.progress.subscribe(() =>
          revealedCounts.push(incremental.progress.getState().revealedCount),
        );

        whole.applyTranscript(transcript, 'final');
        for (let length = 1; length < transcript.length; length += letterStep) {
          incremental.applyTranscript(transcript.slice(0, length), 'partial');
        }
        incremental.applyTranscript(transcript, 'final');

        expect(incremental.progress.getState().alignment).toEqual(whole.progress.getState().alignment);
        expect(revealedCounts).toEqual([...revealedCounts].sort((first, second) => first - second));
      },
    );
    await fc.assert(property, { numRuns: 60 });
  });
});
