import type { EvaluatorFactory } from './types';

export const createHisnEvaluator: EvaluatorFactory = () => () => {
  throw new Error('topic hisn has no evaluator');
};
