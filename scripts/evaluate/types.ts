import type { Repositories } from '@/src/core/infrastructure/repositories/createRepositories';

export type Evaluator = (input: unknown) => unknown;
export type EvaluatorFactory = (repositories: Repositories) => Evaluator | Promise<Evaluator>;
