import { PALETTES } from '@/constants/theme';

const BACKGROUNDS_BY_TEXT_COLOR = {
  foreground: [
    'background',
    'surface',
    'control',
    'track',
    'thumb',
    'accentTint',
    'warningTint',
    'errorTint',
  ],
  muted: ['background', 'surface', 'control', 'track', 'accentTint', 'paper'],
  accent: ['background', 'surface', 'control', 'accentTint', 'paper'],
  onAccent: ['accent'],
  error: ['background', 'surface', 'errorTint'],
  warning: ['background', 'surface', 'warningTint', 'paper'],
  ink: ['paper', 'inkHighlight'],
  ornament: ['paper'],
  onHero: ['heroStart', 'heroEnd'],
  onHeroMuted: ['heroStart', 'heroEnd'],
  heroGold: ['heroStart', 'heroEnd'],
  onInverse: ['inverse'],
  inverseAccent: ['inverse'],
};

function calculateLuminance(color: string) {
  const [red, green, blue] = color
    .match(/\w\w/g)!
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors: string[]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(['light', 'dark'])('keeps text at a contrast of 4.5:1 in the %s theme', (scheme) => {
  const palette = PALETTES[scheme];
  const failures = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds
      .filter((background) => calculateContrast(palette[text], palette[background]) < 4.5)
      .map((background) => `${text} on ${background}`),
  );
  expect(failures).toEqual([]);
});
