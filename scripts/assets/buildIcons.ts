import { Resvg } from '@resvg/resvg-js';

import { LOGO_PATHS } from '@/constants/logo';
import { PALETTES } from '@/constants/theme';

import { writeGeneratedFile } from './paths';

const { heroStart, heroEnd, heroGold, onHero } = PALETTES.light;

const BACKGROUND = `
  <linearGradient id="fill" x2="1" y2="1">
    <stop stop-color="${heroStart}"/><stop offset="1" stop-color="${heroEnd}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#fill)"/>`;

function drawLogo(scale: number, ornamentColor: string): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" stroke-linejoin="round" stroke-linecap="round">
      <path d="${LOGO_PATHS.outerStar}" fill="none" stroke="${ornamentColor}" stroke-width="2.6"/>
      <path d="${LOGO_PATHS.innerStar}" fill="none" stroke="${ornamentColor}" stroke-width="0.8"/>
      <path d="${LOGO_PATHS.pages}" fill="${onHero}"/>
      <path d="${LOGO_PATHS.stand}" stroke="${ornamentColor}" stroke-width="2.6"/>
    </g>`;
}

function writeIcon(fileName: string, size: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: size },
    font: { loadSystemFonts: false },
  });
  writeGeneratedFile(`images/${fileName}`, renderer.render().asPng());
}

export function buildIcons(): void {
  writeIcon('icon.png', 1024, BACKGROUND + drawLogo(0.8, heroGold));
  // Android masks an adaptive icon to its central 61%.
  writeIcon('adaptive-foreground.png', 1024, drawLogo(0.58, heroGold));
  writeIcon('adaptive-background.png', 1024, BACKGROUND);
  writeIcon('adaptive-monochrome.png', 1024, drawLogo(0.58, onHero));
  writeIcon('splash.png', 1024, drawLogo(1, heroGold));
  writeIcon('notification.png', 96, drawLogo(1, onHero));
}
