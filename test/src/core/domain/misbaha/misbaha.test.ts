import fc from 'fast-check';

import { getDragProgress, isReleaseCounted } from '@/src/core/domain/misbaha/beadDrag';
import { getTasbihPhrase } from '@/src/core/domain/misbaha/getTasbihPhrase';
import { layoutStrand, measureStage } from '@/src/core/domain/misbaha/layoutStrand';
import { getRoundProgress, parseTarget } from '@/src/core/domain/misbaha/misbahaState';
import { normalizeText } from '@/src/core/domain/text/normalizeText';

describe('getRoundProgress', () => {
  it.each([
    [0, 33, 0, 0, false],
    [33, 33, 33, 1, true],
    [34, 33, 1, 1, false],
    [5, 1, 1, 5, true],
  ])(
    'shows count %d with target %d as %d after %d rounds',
    (count, target, countInRound, completedRoundCount, isTargetReached) => {
      expect(getRoundProgress({ count, target })).toEqual({
        countInRound,
        completedRoundCount,
        isTargetReached,
      });
    },
  );
});

describe('parseTarget', () => {
  it.each([
    ['1', 1],
    [' 9999 ', 9999],
    ['\u200F۱۰۰', 100],
  ])('reads %j as %d', (text, expected) => {
    expect(parseTarget(text)).toBe(expected);
  });

  it.each(['', '0', '-3', '10000', '3.5', 'ten'])('refuses %j', (text) => {
    expect(parseTarget(text)).toBeNull();
  });
});

describe('getTasbihPhrase', () => {
  it.each([
    [32, 'سبحان الله'],
    [33, 'الحمد لله'],
    [98, 'الله اكبر'],
  ])('after %d beads gives %s', (count, expected) => {
    expect(normalizeText(getTasbihPhrase({ count, target: 99 })!)).toBe(expected);
  });

  it('gives no phrase for a custom target', () => {
    expect(getTasbihPhrase({ count: 0, target: 100 })).toBeNull();
  });
});

describe('dragging', () => {
  it('does not move a bead that is pushed away from the gap', () => {
    expect(getDragProgress({ translationX: 60, translationY: -20 }, 80)).toBe(0);
  });

  it('counts a short flick', () => {
    expect(isReleaseCounted(0.2, { velocityX: -900, velocityY: 0 })).toBe(true);
  });
});

describe('layoutStrand', () => {
  const BEAD_LENGTH = 2;
  const stage = measureStage({ width: 390, height: 300 });
  const layoutAt = (position: number, scroll = position) =>
    layoutStrand(stage, BEAD_LENGTH, { position, scroll });

  it('moves the held bead as far as the thumb', () => {
    const progress = getDragProgress({ translationX: -30, translationY: 0 }, stage.gapLengthPoints);
    const [start, end] = [0, progress].map((position) =>
      layoutAt(position, 0).beads.find((bead) => bead.loopIndex === 0)!,
    );
    expect(Math.hypot(end.x - start.x, end.y - start.y) * stage.beadRadiusPoints).toBeCloseTo(30, 0);
  });

  it('repeats after 33 beads', () => {
    expect(layoutAt(33).beads.map((bead) => bead.loopIndex)).toEqual(
      layoutAt(0).beads.map((bead) => bead.loopIndex),
    );
  });

  it.each([
    [0, true],
    [11, false],
    [22, false],
  ])('shows one separator at count %d, where having the tassel is %s', (count, hasTassel) => {
    const { separators, tassel } = layoutAt(count);
    expect(separators).toHaveLength(1);
    expect(tassel !== null).toBe(hasTassel);
  });

  it('never lets two beads overlap', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 0, max: 200, noNaN: true }),
        fc.double({ min: 0, max: 2, noNaN: true }),
        (position, lag) => {
          const { beads } = layoutAt(position, position - lag);
          const distances = beads
            .slice(1)
            .map((bead, index) => Math.hypot(bead.x - beads[index].x, bead.y - beads[index].y));
          expect(Math.min(...distances)).toBeGreaterThan(BEAD_LENGTH * 0.99);
        },
      ),
    );
  });
});
