import { z } from 'zod';

import { listSearchResults } from '@/src/core/application/search/listSearchResults';
import { preferencesSchema } from '@/src/core/domain/preferences/preferences';
import { AYAH_COUNT } from '@/src/core/domain/quran/constants';
import { getAyahKey } from '@/src/core/domain/quran/references';
import { findMatches } from '@/src/core/domain/search/findMatches';

import type { EvaluatorFactory } from './types';

const inputSchema = z.object({ query: z.string(), spelling: preferencesSchema.shape.searchSpelling });

export const createSearchEvaluator: EvaluatorFactory = async (repositories) => {
  const texts = await repositories.search.loadTexts();
  return async (input) => {
    const { query, spelling } = inputSchema.parse(input);
    const matches = findMatches(texts, query, spelling);
    const results = await listSearchResults(repositories.quran, texts, matches, {
      offset: 0,
      limit: AYAH_COUNT,
    });
    return {
      matches: Object.fromEntries(results.map(({ ayah, wordIndexes }) => [getAyahKey(ayah), wordIndexes])),
    };
  };
};
