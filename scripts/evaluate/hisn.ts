import { z } from 'zod';

import { CHAPTER_COUNT, getStepText, listChapterSections } from '@/src/core/domain/adhkar/hisn';

import type { EvaluatorFactory } from './types';

const inputSchema = z.object({ chapter: z.int().min(1).max(CHAPTER_COUNT) });

/** Prints each step of a dhikr as an entry of its own. */
export const createHisnEvaluator: EvaluatorFactory = async ({ hisn }) => {
  const chapters = await hisn.listChapters();
  return async (input) => {
    const { number, titleArabic, titleEnglish } = chapters[inputSchema.parse(input).chapter - 1];
    const sections = await Promise.all(listChapterSections(number).map((key) => hisn.listSectionAdhkar(key)));
    const steps = sections.flat().flatMap((dhikr) => dhikr.steps);
    return {
      titleArabic,
      titleEnglish,
      adhkar: steps.map((step) => ({ text: getStepText(step), target: step.target })),
    };
  };
};
