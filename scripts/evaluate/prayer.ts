import type { EvaluatorFactory } from './types';

export const createPrayerEvaluator: EvaluatorFactory = () => () => {
  throw new Error('topic prayer has no evaluator');
};
