import { parseInterval } from '@/src/core/domain/recitation/passageRange';
import { calculateAccuracy } from '@/src/core/domain/recitation/recitationSession';
import { countResults, dismissStumbles, summarizeAlignment } from '@/src/core/domain/recitation/summary';
import { createTracker, recite } from '@/test/support/recitation';

async function summarize(...utterances: string[]) {
  return summarizeAlignment((await recite(await createTracker('110:1', '110:2'), ...utterances)).alignment);
}

describe('summary', () => {
  it('lists consecutive skipped words as one stumble', async () => {
    const { stumbles } = await summarize('إذا جاء والفتح ورأيت الناس');
    expect(stumbles).toMatchObject([{ kind: 'skipped', position: 2, wordCount: 2 }]);
  });

  it('counts neither unclear words nor those after the stop', async () => {
    const summary = await summarize('إذا جاء', 'موسيقى', 'ورأيت الناس');
    expect(countResults(summary)).toEqual({ correct: 4, mistakes: 0, skipped: 0, extra: 0 });
  });

  it('counts a dismissed mistake as correct', async () => {
    const summary = dismissStumbles(await summarize('إذا جاء وعد الله والفتح'), () => true);
    expect(countResults(summary)).toEqual({ correct: 5, mistakes: 0, skipped: 0, extra: 0 });
  });

  it('never rounds a recitation with a mistake up to 100%', () => {
    expect(calculateAccuracy({ correct: 999, mistakes: 1, skipped: 0, extra: 0 })).toBe(0.99);
  });
});

describe('parseInterval', () => {
  it.each([
    [' ٣', '۱۲', { from: 3, to: 12 }],
    ['5', '', { from: 5, to: 5 }],
    ['0', '4', { field: 'from', minimum: 1, maximum: 30 }],
    ['x', '4', { field: 'from', minimum: 1, maximum: 30 }],
    ['9', '4', { field: 'to', minimum: 9, maximum: 30 }],
    ['9', '31', { field: 'to', minimum: 9, maximum: 30 }],
  ])('reads "%s" and "%s"', (fromText, toText, expected) => {
    expect(parseInterval(fromText, toText, 30)).toEqual(expected);
  });
});
