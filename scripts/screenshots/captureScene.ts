import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Preferences } from '@/src/core/domain/preferences/preferences';
import { expect, type PreviewApp } from '@/test/e2e/PreviewApp';

import { listLayoutFaults } from './listLayoutFaults';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/screenshots');
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 740 };
const SETTLE_DELAY_MS = 350;
const SHEET_GAP = 12;

interface Variant {
  preferences: Pick<Preferences, 'language' | 'theme' | 'textScale'>;
  viewport: typeof PHONE;
}

const VARIANTS: Variant[] = [
  { preferences: { language: 'en', theme: 'light', textScale: 1 }, viewport: PHONE },
  { preferences: { language: 'en', theme: 'dark', textScale: 1 }, viewport: PHONE },
  { preferences: { language: 'ar', theme: 'dark', textScale: 1 }, viewport: PHONE },
  { preferences: { language: 'ar', theme: 'light', textScale: 1 }, viewport: PHONE },
  { preferences: { language: 'ar', theme: 'light', textScale: 2 }, viewport: SMALL_PHONE },
  { preferences: { language: 'en', theme: 'light', textScale: 2 }, viewport: SMALL_PHONE },
];

export interface Shot {
  png: Buffer;
  width: number;
  height: number;
}

export async function takeShot({ page }: PreviewApp): Promise<Shot> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return { png: await page.screenshot(), ...page.viewportSize()! };
}

/** Writes `shots` as one image, in rows of `columnCount`, to output/screenshots/`name`.png. */
export function writeContactSheet(name: string, shots: Shot[], columnCount = shots.length): void {
  const cellWidth = Math.max(...shots.map((shot) => shot.width)) + SHEET_GAP;
  const cellHeight = Math.max(...shots.map((shot) => shot.height)) + SHEET_GAP;
  const images = shots.map(({ png, width, height }, index) => {
    const x = SHEET_GAP + (index % columnCount) * cellWidth;
    const y = SHEET_GAP + Math.floor(index / columnCount) * cellHeight;
    return `<image x="${x}" y="${y}" width="${width}" height="${height}" href="data:image/png;base64,${png.toString('base64')}"/>`;
  });
  const size = `width="${SHEET_GAP + columnCount * cellWidth}" height="${SHEET_GAP + Math.ceil(shots.length / columnCount) * cellHeight}"`;
  const renderer = new Resvg(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${images.join('')}</svg>`, {
    background: '#8A949C',
    font: { loadSystemFonts: false },
  });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), renderer.render().asPng());
}

async function applyVariant(app: PreviewApp, { preferences, viewport }: Variant): Promise<void> {
  await app.page.setViewportSize(viewport);
  await app.updatePreferences(preferences);
}

/** Captures the current screen in both languages and themes and at text scale 2, then returns to English. */
export async function captureScene(app: PreviewApp, name: string): Promise<void> {
  const shots: Shot[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(app, variant);
    shots.push(await takeShot(app));
    expect
      .soft(await listLayoutFaults(app.page), `${name} ${JSON.stringify(variant.preferences)}`)
      .toEqual([]);
  }
  await applyVariant(app, VARIANTS[0]);
  writeContactSheet(name, shots);
}
