import { z } from 'zod';

import type { PageLine } from '@/src/core/domain/mushaf/types';
import { ayahKeySchema, getAyahKey, pageSchema } from '@/src/core/domain/quran/references';

import type { EvaluatorFactory } from './types';

const pageInputSchema = z.object({ page: pageSchema });
const ayahInputSchema = z.object({ key: ayahKeySchema });

function describeLine(line: PageLine): object {
  if (line.type !== 'text') return line;
  const firstWord = line.words.find((word) => !word.isMarker);
  return {
    type: line.type,
    glyphs: line.words.map((word) => word.glyphs).join(''),
    firstWord: firstWord && `${getAyahKey(firstWord)}:${firstWord.wordIndex + 1}`,
  };
}

export const createPageEvaluator: EvaluatorFactory = (repositories) => async (input) => {
  const { lines } = await repositories.quran.getPage(pageInputSchema.parse(input).page);
  return { lines: lines.map(describeLine) };
};

export const createAyahEvaluator: EvaluatorFactory = (repositories) => async (input) => {
  const { page, juz, textUthmani, textPlain } = await repositories.quran.getAyah(
    ayahInputSchema.parse(input).key,
  );
  return { page, juz, textUthmani, textPlain };
};
