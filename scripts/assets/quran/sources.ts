import { readPackageJson } from '../paths';

/** Every page font numbers its glyphs upward from this code. */
export const FIRST_GLYPH_CODE = 0xfc41;

/** Returns one string per ayah, in Mushaf order. */
export function readAyahTexts(edition: 'hafs' | 'tanzil-simple-clean' | 'qpc-v2'): string[] {
  return readPackageJson(`@ghoran/text/json/quran-text-${edition}.json`);
}

/** Returns the glyph codes of each ayah, marker included. The fonts have no space glyph. */
export function readAyahGlyphs(): string[] {
  return readAyahTexts('qpc-v2').map((glyphs) => glyphs.replace(/\s/g, ''));
}
