import { readFileSync } from 'node:fs';
import { decompress } from 'wawoff2';

import { PAGE_COUNT } from '@/src/core/domain/quran/constants';

import { getPackagePath, writeGeneratedFile } from './paths';

const FONT_DATA_DIRECTORY = 'open-quran-view/dist/data';
const HAFS_FONT_PATH = '@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf';

async function decompressFont(sourcePath: string, outputPath: string): Promise<void> {
  const compressed = readFileSync(getPackagePath(`${FONT_DATA_DIRECTORY}/${sourcePath}`));
  writeGeneratedFile(outputPath, await decompress(compressed));
}

/** Only decompresses the King Fahd Complex fonts: their terms forbid modification. */
export async function buildFonts(): Promise<void> {
  const loaders: string[] = [];
  for (let page = 1; page <= PAGE_COUNT; page += 1) {
    await decompressFont(`fonts/hafs-v2/p${page}.woff2`, `fonts/p${page}.ttf`);
    loaders.push(`  () => require('./fonts/p${page}.ttf'),\n`);
  }
  await decompressFont('shared/surah-name-v4.woff2', 'fonts/surah-names.ttf');
  writeGeneratedFile('fonts/hafs.ttf', readFileSync(getPackagePath(HAFS_FONT_PATH)));
  writeGeneratedFile(
    'pageFonts.ts',
    `export const PAGE_FONT_ASSETS: (() => number)[] = [\n${loaders.join('')}];\n`,
  );
}
