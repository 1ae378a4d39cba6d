import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { deflateRawSync } from 'node:zlib';

import { PAGE_COUNT } from '@/src/core/domain/quran/constants';

import { NativeProject } from './NativeProject';
import { runExpo } from './runExpo';
import { REPOSITORY_ROOT } from '../assets/paths';

const MAX_BYTECODE_MB = 9.5;
const MAX_ZIPPED_MB = 160;
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|scripts)\//;

function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function exportBundle(project: NativeProject, platform: string, flags: string[]): string[] {
  const outputDirectory = path.join(project.directory, `export-${platform}`);
  runExpo(['export', '--platform', platform, '--output-dir', outputDirectory, ...flags], REPOSITORY_ROOT);
  return listFilePaths(outputDirectory);
}

function readFileWithExtension(filePaths: string[], extension: string): Buffer {
  const filePath = filePaths.find((candidate) => candidate.endsWith(extension));
  assert.ok(filePath, `the export has no ${extension} file`);
  return readFileSync(filePath);
}

function assertSize(label: string, byteCount: number, maximumMb: number): void {
  const sizeMb = byteCount / 1e6;
  console.log(`     ${label}: ${sizeMb.toFixed(2)} MB of ${maximumMb} MB`);
  assert.ok(sizeMb <= maximumMb, `${label} is ${sizeMb.toFixed(2)} MB, over ${maximumMb} MB`);
}

export function assertAndroidBundle(project: NativeProject): void {
  const filePaths = exportBundle(project, 'android', []);
  const bytecode = readFileWithExtension(filePaths, '.hbc');
  // Releases of three with this string call process.emitWarning, which React Native lacks.
  assert.ok(!bytecode.includes('THREE_CJS_DEPRECATED'), 'this release of three throws on a phone');
  assert.ok(
    filePaths.length > PAGE_COUNT,
    `the export has only ${filePaths.length} files, so page fonts are missing`,
  );
  // Loading the Metro config empties NativeWind's cache, so a lint run beside the export leaves it unstyled.
  assert.ok(bytecode.includes('--color-accent-tint'), 'the bytecode holds no compiled styles');
  assertSize('Android bytecode', bytecode.length, MAX_BYTECODE_MB);

  const soundPaths = listFilePaths(path.join(project.directory, NativeProject.ANDROID_RESOURCES, 'raw'));
  const zippedSize = [...filePaths, ...soundPaths].reduce(
    (total, filePath) => total + deflateRawSync(readFileSync(filePath)).length,
    0,
  );
  assertSize('Android bytecode, assets and sounds, zipped', zippedSize, MAX_ZIPPED_MB);
}

export function assertIosBundle(project: NativeProject): void {
  const filePaths = exportBundle(project, 'ios', ['--source-maps']);
  const { sources } = JSON.parse(readFileWithExtension(filePaths, '.hbc.map').toString()) as {
    sources: string[];
  };
  const relativeSources = sources.map((source) => source.replace(REPOSITORY_ROOT, ''));
  assert.ok(!relativeSources.some((source) => source.endsWith('three.module.js')), 'three is bundled twice');
  assert.ok(relativeSources.includes('/AppRoot.tsx'), 'the source map does not list AppRoot.tsx');
  assert.deepEqual(
    relativeSources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );
}
