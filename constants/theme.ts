const LIGHT_PALETTE = {
  background: '#F7F9F9',
  surface: '#FFFFFF',
  control: '#F3F4F6',
  border: '#E5E7EB',
  track: '#E5E7EB',
  thumb: '#FFFFFF',
  foreground: '#1F2937',
  muted: '#5B6472',
  accent: '#0F766E',
  onAccent: '#FFFFFF',
  accentTint: '#E3F2F0',
  accentSoft: '#BFE3DE',
  error: '#B91C1C',
  errorTint: '#FDECEC',
  warning: '#B45309',
  warningTint: '#FEF6E7',
  paper: '#FCF8EE',
  ink: '#1B1A17',
  inkHighlight: '#D8E7DD',
  inkPlaceholder: '#DDD3B9',
  ornament: '#8A6D2F',
  ornamentFill: '#F1E8CF',
  heroStart: '#0F766E',
  heroEnd: '#0B3F45',
  onHero: '#FFFFFF',
  onHeroMuted: '#D5EFEB',
  heroGold: '#FDE9A9',
  heroChip: '#FFFFFF24',
  sun: '#FCD34D',
  inverse: '#1F2937',
  onInverse: '#FFFFFF',
  inverseAccent: '#5EEAD4',
  scrim: '#0B122066',
  ribbonWird: '#0F766E',
  ribbonMemorisation: '#B45309',
  ribbonReview: '#4F46E5',
  ribbonRecitation: '#BE185D',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  background: '#0B1220',
  surface: '#1E293B',
  control: '#131B2E',
  border: '#2B384C',
  track: '#2B384C',
  thumb: '#44546C',
  foreground: '#E7E5E4',
  muted: '#94A3B8',
  accent: '#14B8A6',
  onAccent: '#0B1220',
  accentTint: '#12353B',
  accentSoft: '#134148',
  error: '#F87171',
  errorTint: '#3A1D27',
  warning: '#FBBF24',
  warningTint: '#332A18',
  paper: '#10151F',
  ink: '#ECE7DA',
  inkHighlight: '#143A3D',
  inkPlaceholder: '#3D392D',
  ornament: '#C9A95C',
  ornamentFill: '#24241F',
  heroStart: '#11565A',
  heroEnd: '#15293F',
  onHero: '#FFFFFF',
  onHeroMuted: '#D5EFEB',
  heroGold: '#FDE9A9',
  heroChip: '#FFFFFF24',
  sun: '#FCD34D',
  inverse: '#E7E5E4',
  onInverse: '#0B1220',
  inverseAccent: '#0B5F59',
  scrim: '#000000A3',
  ribbonWird: '#14B8A6',
  ribbonMemorisation: '#F59E0B',
  ribbonReview: '#818CF8',
  ribbonRecitation: '#F472B6',
};

/** The only colour source: Tailwind, SVG, three and the widgets all read it. */
export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const SHADOWS = {
  card: '0 1px 4px rgba(15, 23, 42, 0.07)',
  floating: '0 4px 20px rgba(15, 23, 42, 0.16)',
};

/** Returns the Tailwind name of a token: `accentTint` becomes `accent-tint`. */
export function getColorClassName(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
