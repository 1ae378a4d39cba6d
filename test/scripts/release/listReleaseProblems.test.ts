import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listReleaseProblems } from '@/scripts/release/listReleaseProblems';
import { BEAD_MATERIALS } from '@/src/core/domain/misbaha/beadStyles';
import { createFakeMediaPorts } from '@/test/fakes/media';

const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'quran-release-'));
BEAD_MATERIALS.forEach((material) =>
  mkdirSync(path.join(mediaDirectory, 'beads', material), { recursive: true }),
);
afterAll(() => rmSync(mediaDirectory, { recursive: true }));

const { catalogue, catalogueUrl } = createFakeMediaPorts().mediaHost;
const COMPLETE_INPUTS = {
  environment: {
    MEDIA_DIR: mediaDirectory,
    EXPO_PUBLIC_CATALOGUE_URL: catalogueUrl,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1.apps.googleusercontent.com',
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: '2.apps.googleusercontent.com',
  },
  hasAdhanTestTones: false,
  fetchJson: async () => catalogue,
};

it('accepts a complete configuration', async () => {
  expect(await listReleaseProblems(COMPLETE_INPUTS)).toEqual([]);
});

it.each(Object.keys(COMPLETE_INPUTS.environment))('names a missing %s', async (name) => {
  const environment = { ...COMPLETE_INPUTS.environment, [name]: undefined };
  expect(await listReleaseProblems({ ...COMPLETE_INPUTS, environment })).toContainEqual(
    expect.stringContaining(name),
  );
});

it('rejects adhan test tones', async () => {
  expect(await listReleaseProblems({ ...COMPLETE_INPUTS, hasAdhanTestTones: true })).toEqual([
    expect.stringContaining('test tones'),
  ]);
});

it('rejects a catalogue with no model', async () => {
  const fetchJson = async () => ({ ...catalogue, model: null });
  expect(await listReleaseProblems({ ...COMPLETE_INPUTS, fetchJson })).toEqual([
    expect.stringContaining('no recitation model'),
  ]);
});
