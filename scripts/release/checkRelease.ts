import { listReleaseProblems } from './listReleaseProblems';
import { readAdhanManifest } from '../assets/adhan/readAdhanManifest';

const CATALOGUE_TIMEOUT_MS = 15_000;

async function checkRelease(): Promise<void> {
  const problems = await listReleaseProblems({
    environment: process.env,
    hasAdhanTestTones: readAdhanManifest().hasTestTones,
    fetchJson: async (url) =>
      (await fetch(url, { signal: AbortSignal.timeout(CATALOGUE_TIMEOUT_MS) })).json(),
  });
  problems.forEach((problem) => console.error(`- ${problem}`));
  console.log(`${problems.length} problems. docs/release.md lists the steps that no script can check.`);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void checkRelease();
