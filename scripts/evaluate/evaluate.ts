import { createInterface } from 'node:readline';

import { createHisnEvaluator } from './hisn';
import { createAyahEvaluator, createPageEvaluator } from './mushaf';
import { createPrayerEvaluator } from './prayer';
import { createRecitationEvaluator } from './recitation';
import { createSearchEvaluator } from './search';
import type { EvaluatorFactory } from './types';
import { createNodeRepositories } from '../node/createNodeRepositories';

const EVALUATOR_FACTORIES: Record<string, EvaluatorFactory> = {
  page: createPageEvaluator,
  ayah: createAyahEvaluator,
  search: createSearchEvaluator,
  prayer: createPrayerEvaluator,
  recitation: createRecitationEvaluator,
  hisn: createHisnEvaluator,
};

/** Reads one JSON object per line from standard input and prints one result per line. */
async function evaluateLines(topic: string): Promise<void> {
  if (!(topic in EVALUATOR_FACTORIES)) {
    throw new Error(`topic must be one of ${Object.keys(EVALUATOR_FACTORIES).join(', ')}, received ${topic}`);
  }
  const evaluateInput = await EVALUATOR_FACTORIES[topic](createNodeRepositories());
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await evaluateInput(JSON.parse(line.trim()))));
  }
}

evaluateLines(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
