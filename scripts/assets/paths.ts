import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');
export const GENERATED_DIRECTORY = path.join(REPOSITORY_ROOT, 'assets/generated');
export const CONTENT_DATABASE_PATH = path.join(GENERATED_DIRECTORY, 'content.db');

/** The content packages do not export their data files, so the build reads them by path. */
export function getPackagePath(relativePath: string): string {
  return path.join(REPOSITORY_ROOT, 'node_modules', relativePath);
}

export function readPackageJson<Data>(relativePath: string): Data {
  return JSON.parse(readFileSync(getPackagePath(relativePath), 'utf8'));
}

/** Writes through a rename, so that a running bundler never reads half a file. */
export function writeGeneratedFile(relativePath: string, data: string | Uint8Array): void {
  const outputPath = path.join(GENERATED_DIRECTORY, relativePath);
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, outputPath);
}
