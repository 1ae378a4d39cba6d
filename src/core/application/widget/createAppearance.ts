import { PALETTES, type Palette } from '@/constants/theme';

import type { Preferences } from '../../domain/preferences/preferences';
import type { WidgetAppearance, WidgetColors, WidgetKind } from '../../domain/widget/widgetSnapshot';

type ColorTokens = Record<keyof WidgetColors, keyof Palette>;

const HERO_TOKENS: ColorTokens = {
  backgroundStart: 'heroStart',
  backgroundEnd: 'heroEnd',
  foreground: 'onHero',
  muted: 'onHeroMuted',
  accent: 'heroGold',
  fill: 'heroChip',
};

const CARD_TOKENS: ColorTokens = {
  backgroundStart: 'surface',
  backgroundEnd: 'surface',
  foreground: 'foreground',
  muted: 'muted',
  accent: 'accent',
  fill: 'track',
};

export const COLOR_TOKENS: Record<WidgetKind, ColorTokens> = {
  prayer: HERO_TOKENS,
  reading: CARD_TOKENS,
  listening: CARD_TOKENS,
};

function selectColors(kind: WidgetKind, palette: Palette): WidgetColors {
  const tokens = Object.entries(COLOR_TOKENS[kind]);
  return Object.fromEntries(tokens.map(([name, token]) => [name, palette[token]])) as WidgetColors;
}

export function createAppearance(
  kind: WidgetKind,
  { language, theme }: Pick<Preferences, 'language' | 'theme'>,
): WidgetAppearance {
  return {
    isRightToLeft: language === 'ar',
    light: selectColors(kind, theme === 'dark' ? PALETTES.dark : PALETTES.light),
    dark: selectColors(kind, theme === 'light' ? PALETTES.light : PALETTES.dark),
  };
}
