import type { EvaluatorFactory } from './types';

export const createSearchEvaluator: EvaluatorFactory = () => () => {
  throw new Error('topic search has no evaluator');
};
