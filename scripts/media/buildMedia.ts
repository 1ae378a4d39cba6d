import { createMediaSite } from './createMediaSite';
import { readMediaSource } from './readMediaSource';
import { writeMediaSite } from './writeMediaSite';

function buildMedia(commandArguments: string[]): void {
  if (commandArguments.length !== 2) {
    throw new Error('Usage: npm run media:build -- <source_directory> <output_directory>');
  }
  const [sourceDirectory, outputDirectory] = commandArguments;
  const source = readMediaSource(sourceDirectory);
  const site = createMediaSite(source);
  writeMediaSite(site, outputDirectory);

  console.log(`Wrote ${site.size} files for ${source.reciters.length} reciters to ${outputDirectory}`);
  if (!source.readModel) {
    console.warn(`${sourceDirectory} has no .bin file, so the catalogue offers no recitation model`);
  }
}

try {
  buildMedia(process.argv.slice(2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
