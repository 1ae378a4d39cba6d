import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { findCurrentStep, findNextDhikrIndex, summarizeSection } from '@/src/core/domain/adhkar/counter';

const TODAY = '2027-01-10';
const TOMORROW = '2027-01-11';
const DHIKR = { id: '1.1', target: 100 };

describe('DhikrProgressRepository', () => {
  it('counts 100 concurrent taps exactly, and no tap beyond the target', async () => {
    const { dhikrProgress } = createNodeRepositories();

    const counts = await Promise.all(
      Array.from({ length: 102 }, () => dhikrProgress.incrementCount(DHIKR, TODAY)),
    );

    expect(counts).toEqual([...Array.from({ length: 100 }, (_, index) => index + 1), null, null]);
  });

  it('restarts the count on a new day and keeps the favourite', async () => {
    const { dhikrProgress } = createNodeRepositories();
    await dhikrProgress.incrementCount(DHIKR, TODAY);
    await dhikrProgress.setFavourite(DHIKR, true, TODAY);

    await dhikrProgress.incrementCount(DHIKR, TOMORROW);

    expect(await dhikrProgress.listProgress()).toMatchObject([{ count: 1, favourite: true, day: TOMORROW }]);
  });

  it('does not carry yesterday’s count into today when a dhikr is starred', async () => {
    const { dhikrProgress } = createNodeRepositories();
    await dhikrProgress.incrementCount(DHIKR, TODAY);

    await dhikrProgress.setFavourite(DHIKR, true, TOMORROW);

    expect(summarizeSection(await dhikrProgress.listProgress(), 1, TOMORROW).isStarted).toBe(false);
  });

  it('resets one chapter only', async () => {
    const { dhikrProgress } = createNodeRepositories();
    for (const id of ['1.1', '11.1', '21.1']) await dhikrProgress.incrementCount({ id, target: 1 }, TODAY);

    await dhikrProgress.resetSection(1);

    expect((await dhikrProgress.listProgress()).map(({ count }) => count)).toEqual([0, 1, 1]);
  });

  it('counts morning and evening separately', async () => {
    const { dhikrProgress } = createNodeRepositories();

    await dhikrProgress.incrementCount({ id: 'morning.1', target: 1 }, TODAY);

    const progressList = await dhikrProgress.listProgress();
    expect(summarizeSection(progressList, 'morning', TODAY).completedIds).toEqual(['morning.1']);
    expect(summarizeSection(progressList, 'evening', TODAY).completedIds).toEqual([]);
  });
});

describe('counter position', () => {
  const { hisn } = createNodeRepositories();

  it.each([
    ['28.8', 32, { stepIndex: 0, stepCount: 32, stepTarget: 33 }],
    ['28.8', 33, { stepIndex: 1, stepCount: 0, stepTarget: 33 }],
    ['28.8', 100, { stepIndex: 2, stepCount: 34, stepTarget: 34 }],
    ['118.1', 0, { stepIndex: 1, stepCount: 0, stepTarget: 3 }],
    ['118.1', 5, { stepIndex: 1, stepCount: 3, stepTarget: 3 }],
  ])('of %s after %i taps is %j', async (id, count, position) => {
    const [dhikr] = await hisn.listAdhkar([id]);

    expect(findCurrentStep(dhikr, count)).toEqual(position);
  });

  it.each([
    [0, ['1.2'], 2],
    [3, ['1.1'], 1],
    [3, ['1.1', '1.2', '1.3'], -1],
  ])('after index %i with %j completed moves to index %i', async (index, completedIds, nextIndex) => {
    expect(findNextDhikrIndex(await hisn.listSectionAdhkar(1), completedIds, index)).toBe(nextIndex);
  });
});
