import type { EvaluatorFactory } from './types';

export const createRecitationEvaluator: EvaluatorFactory = () => () => {
  throw new Error('topic recitation has no evaluator');
};
