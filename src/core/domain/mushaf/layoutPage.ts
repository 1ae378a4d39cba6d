import type { PageContent, PageLine, PageWord } from './types';

export const LINES_PER_PAGE = 15;

/** The widest line measures 16.07 em, and ink overhangs a line by up to 0.35 em on each side. */
const PAGE_WIDTH_EM = 16.8;
const LINE_WIDTH_EM = 16.1;
const CENTERED_WORD_GAP_EM = 0.12;
/** Below this pitch the marks of adjacent lines touch. */
const MIN_LINE_PITCH_EM = 1.62;
const MAX_LINE_PITCH_EM = 2.1;
const NATURAL_LINE_PITCH_EM = 1.8;
/** Pause marks rise above the first line, and tails drop below the last. */
const TOP_MARGIN_EM = 0.45;
const BOTTOM_MARGIN_EM = 0.15;
const OPENING_PAGE_COUNT = 2;

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface WordBox extends Rectangle {
  word: PageWord;
}

export interface LineBox extends Rectangle {
  line: PageLine;
  /** In reading order, from right to left. Empty for a header or a basmalah. */
  words: WordBox[];
}

export interface PageLayout {
  fontSize: number;
  lines: LineBox[];
  /** The ornamented frame of pages 1 and 2. */
  frame: Rectangle | null;
}

function calculatePageHeightEm(linePitchEm: number): number {
  return TOP_MARGIN_EM + LINES_PER_PAGE * linePitchEm + BOTTOM_MARGIN_EM;
}

/** Returns the height at which a page of `width` has the proportions of the print. */
export function calculateNaturalPageHeight(width: number): number {
  return Math.round((width / PAGE_WIDTH_EM) * calculatePageHeightEm(NATURAL_LINE_PITCH_EM));
}

function layoutWords(line: PageLine, bounds: Rectangle, fontSize: number): WordBox[] {
  if (line.type !== 'text') return [];
  const gapCount = line.words.length - 1;
  const inkWidth = line.words.reduce((total, word) => total + word.widthEm * fontSize, 0);
  const gap = line.isCentered ? CENTERED_WORD_GAP_EM * fontSize : (bounds.width - inkWidth) / gapCount;

  let right = bounds.left + (bounds.width + inkWidth + gap * gapCount) / 2;
  return line.words.map((word) => {
    const width = word.widthEm * fontSize;
    const left = right - width;
    right = left - gap;
    return { word, left, top: bounds.top, width, height: bounds.height };
  });
}

/** Positions every word of a page inside `size`. Lines never wrap: the font shrinks to fit. */
export function layoutPage(
  { page, lines }: PageContent,
  size: { width: number; height: number },
): PageLayout {
  const fontSize = Math.min(
    size.width / PAGE_WIDTH_EM,
    size.height / calculatePageHeightEm(MIN_LINE_PITCH_EM),
  );
  const textHeight = size.height - (TOP_MARGIN_EM + BOTTOM_MARGIN_EM) * fontSize;
  const pitch = Math.min(textHeight / LINES_PER_PAGE, fontSize * MAX_LINE_PITCH_EM);
  const width = fontSize * LINE_WIDTH_EM;
  const left = (size.width - width) / 2;
  const firstTop = TOP_MARGIN_EM * fontSize + (textHeight - pitch * lines.length) / 2;

  const frameHeight = pitch * (lines.length + 5);
  return {
    fontSize,
    frame:
      page <= OPENING_PAGE_COUNT
        ? { left, top: (size.height - frameHeight) / 2, width, height: frameHeight }
        : null,
    lines: lines.map((line, index) => {
      const bounds = { left, top: firstTop + index * pitch, width, height: pitch };
      return { ...bounds, line, words: layoutWords(line, bounds, fontSize) };
    }),
  };
}

/** Returns the word nearest to `x` on the line at `y`, or null where there is no text line. */
export function findWordAt(layout: PageLayout, x: number, y: number): PageWord | null {
  const words = layout.lines.find(({ top, height }) => y >= top && y < top + height)?.words ?? [];
  return (words.find(({ left }) => x >= left) ?? words.at(-1))?.word ?? null;
}

export function getBoundingRectangle(boxes: Rectangle[]): Rectangle {
  const left = Math.min(...boxes.map((box) => box.left));
  const top = Math.min(...boxes.map((box) => box.top));
  const right = Math.max(...boxes.map((box) => box.left + box.width));
  const bottom = Math.max(...boxes.map((box) => box.top + box.height));
  return { left, top, width: right - left, height: bottom - top };
}

/** Returns one rectangle for each run of adjacent words of a line that satisfy `isIncluded`. */
export function findWordRuns(words: WordBox[], isIncluded: (word: PageWord) => boolean): Rectangle[] {
  const runs: WordBox[][] = [[]];
  for (const box of words) {
    if (isIncluded(box.word)) {
      runs[runs.length - 1].push(box);
    } else {
      runs.push([]);
    }
  }
  return runs.filter((run) => run.length > 0).map(getBoundingRectangle);
}
