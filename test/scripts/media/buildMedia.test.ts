import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { calculateMd5, createMediaSite } from '@/scripts/media/createMediaSite';
import { readMediaSource } from '@/scripts/media/readMediaSource';
import { writeMediaSite } from '@/scripts/media/writeMediaSite';
import { catalogueSchema, manifestSchema } from '@/src/core/domain/media/catalogue';

const TIMING = {
  sizeBytes: 5,
  durationMs: 900,
  ayahRangesMs: [
    [100, 300],
    [300, 600],
    [600, 900],
  ],
};

let directory: string;

function writeSource(name: string, content: string | object) {
  const filePath = path.join(directory, 'source', name);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, typeof content === 'string' ? content : JSON.stringify(content));
}

function buildSite() {
  writeMediaSite(
    createMediaSite(readMediaSource(path.join(directory, 'source'))),
    path.join(directory, 'site'),
  );
}

function readSiteFile(url: string) {
  return readFileSync(path.join(directory, 'site', url));
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'media-'));
  writeSource('recitation/sample/108.mp3', 'audio');
  writeSource('recitation/sample/timings.json', { 108: TIMING });
  writeSource('recitation/sample/reciter.json', { name: { ar: 'عينة', en: 'Sample' }, style: 'murattal' });
  writeSource('model.bin', 'lmgg weights');
});

afterEach(() => rmSync(directory, { recursive: true }));

it('writes a catalogue whose every file has the listed size and digest', () => {
  buildSite();
  const { model, reciters } = catalogueSchema.parse(JSON.parse(String(readSiteFile('catalogue.json'))));
  const { recordings } = manifestSchema.parse(JSON.parse(String(readSiteFile(reciters[0].manifest.url))));
  for (const file of [model!, reciters[0].manifest, recordings[0]]) {
    const content = readSiteFile(file.url);
    expect(file).toMatchObject({ sizeBytes: content.length, md5: calculateMd5(content) });
  }
});

it.each([
  ['timings of another file', 'timings.json', { 108: { ...TIMING, sizeBytes: 6 } }, 'a file of 6 bytes'],
  ['a missing ayah', 'timings.json', { 108: { ...TIMING, ayahRangesMs: [[0, 9]] } }, 'needs 3 ayahRangesMs'],
  ['a range past the end', 'timings.json', { 108: { ...TIMING, durationMs: 800 } }, 'ayah 108:3'],
  ['timings with no recording', 'timings.json', { 108: TIMING, 103: TIMING }, '103.mp3 is missing'],
  ['a recording with no timings', '103.mp3', 'audio', 'no entry for 103.mp3'],
  ['malformed JSON', 'timings.json', '{', 'must be a readable JSON file'],
])('rejects %s', (_, name, content, expectedMessage) => {
  writeSource(`recitation/sample/${name}`, content);
  expect(buildSite).toThrow(expectedMessage);
});

it('rejects a model that is not a ggml file', () => {
  writeSource('model.bin', '<html>');
  expect(buildSite).toThrow('must be a ggml model');
});
