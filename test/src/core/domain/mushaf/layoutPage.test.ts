import fc from 'fast-check';

import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { findWordAt, layoutPage } from '@/src/core/domain/mushaf/layoutPage';

const { quran } = createNodeRepositories();
const pageArbitrary = fc.integer({ min: 1, max: 604 });
const sizeArbitrary = fc.record({
  width: fc.integer({ min: 280, max: 1200 }),
  height: fc.integer({ min: 380, max: 1400 }),
});

it('never overlaps two words on any of the 604 pages', async () => {
  const overlappingPages = [];
  for (let page = 1; page <= 604; page += 1) {
    const { lines } = layoutPage(await quran.getPage(page), { width: 382, height: 660 });
    const hasOverlap = lines.some(({ words }) =>
      words.slice(1).some((box, index) => box.left + box.width > words[index].left + 1e-6),
    );
    if (hasOverlap) overlappingPages.push(page);
  }
  expect(overlappingPages).toEqual([]);
});

it('keeps every word inside the page at any size', async () => {
  await fc.assert(
    fc.asyncProperty(pageArbitrary, sizeArbitrary, async (page, size) => {
      const boxes = layoutPage(await quran.getPage(page), size).lines.flatMap((line) => line.words);
      const outside = boxes.filter(
        ({ left, top, width, height }) =>
          left < 0 || top < -1e-6 || left + width > size.width || top + height > size.height + 1e-6,
      );
      expect(outside).toEqual([]);
    }),
  );
});

it('finds each word at its own centre', async () => {
  await fc.assert(
    fc.asyncProperty(pageArbitrary, sizeArbitrary, async (page, size) => {
      const layout = layoutPage(await quran.getPage(page), size);
      const boxes = layout.lines.flatMap((line) => line.words);
      expect(
        boxes.filter(
          (box) => findWordAt(layout, box.left + box.width / 2, box.top + box.height / 2) !== box.word,
        ),
      ).toEqual([]);
    }),
  );
});

it('justifies a full line to both edges', async () => {
  const [line] = layoutPage(await quran.getPage(3), { width: 382, height: 660 }).lines;
  expect(line.words[0].left + line.words[0].width).toBeCloseTo(line.left + line.width);
  expect(line.words.at(-1).left).toBeCloseTo(line.left);
});

it('finds no word on a surah header', async () => {
  expect(findWordAt(layoutPage(await quran.getPage(50), { width: 382, height: 660 }), 190, 30)).toBeNull();
});
