import { existsSync } from 'node:fs';
import path from 'node:path';

import { catalogueSchema } from '@/src/core/domain/media/catalogue';
import { BEAD_MATERIALS } from '@/src/core/domain/misbaha/beadStyles';

const CLIENT_ID_VARIABLES = ['EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', 'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID'];

export interface ReleaseInputs {
  environment: Record<string, string | undefined>;
  hasAdhanTestTones: boolean;
  fetchJson(url: string): Promise<unknown>;
}

async function listCatalogueProblems({ environment, fetchJson }: ReleaseInputs): Promise<string[]> {
  const url = environment.EXPO_PUBLIC_CATALOGUE_URL;
  if (!url?.startsWith('https://')) {
    return [
      'EXPO_PUBLIC_CATALOGUE_URL must be the HTTPS address of a catalogue with reciters and the recitation model',
    ];
  }
  try {
    const { model, reciters } = catalogueSchema.parse(await fetchJson(url));
    const problems = [];
    if (!model) problems.push(`${url} lists no recitation model`);
    if (reciters.every(({ style }) => style === 'test')) problems.push(`${url} lists no reciter`);
    return problems;
  } catch (error) {
    return [`${url} is not a readable catalogue: ${(error as Error).message}`];
  }
}

function listRecordingProblems({ environment, hasAdhanTestTones }: ReleaseInputs): string[] {
  const { MEDIA_DIR } = environment;
  const problems = BEAD_MATERIALS.filter(
    (material) => !MEDIA_DIR || !existsSync(path.join(MEDIA_DIR, 'beads', material)),
  ).map((material) => `MEDIA_DIR/beads/${material} is missing, so these beads sound like dice`);
  if (hasAdhanTestTones)
    problems.unshift(
      'the adhans are test tones: put recordings in MEDIA_DIR/adhan and run npm run assets:build',
    );
  return problems;
}

export async function listReleaseProblems(inputs: ReleaseInputs): Promise<string[]> {
  return [
    ...(await listCatalogueProblems(inputs)),
    ...CLIENT_ID_VARIABLES.filter(
      (name) => !inputs.environment[name]?.endsWith('.apps.googleusercontent.com'),
    ).map((name) => `${name} must be a Google OAuth client id`),
    ...listRecordingProblems(inputs),
  ];
}
