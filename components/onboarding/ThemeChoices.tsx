import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { THEME_OPTIONS } from '@/components/settings/appearanceOptions';
import { PALETTES, type Palette } from '@/constants/theme';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';
import type { Preferences } from '@/src/core/domain/preferences/preferences';

import { ChoiceCard } from './ChoiceCard';

const THUMBNAIL_WIDTH = 88;
const THUMBNAIL_HEIGHT = 72;

function HomeThumbnail({ colors }: { colors: Palette }): ReactNode {
  return (
    <Svg width={THUMBNAIL_WIDTH} height={THUMBNAIL_HEIGHT}>
      <Rect width="100%" height="100%" fill={colors.background} />
      <Rect x={8} y={8} width={72} height={30} rx={8} fill={colors.heroStart} />
      <Rect x={15} y={16} width={30} height={5} rx={2.5} fill={colors.onHero} />
      <Rect x={15} y={25} width={18} height={4} rx={2} fill={colors.heroGold} />
      <Rect x={8} y={43} width={72} height={21} rx={8} fill={colors.surface} stroke={colors.border} />
      <Circle cx={19} cy={53.5} r={5} fill={colors.accent} />
      <Rect x={29} y={51.5} width={42} height={4} rx={2} fill={colors.muted} />
    </Svg>
  );
}

/** The system theme shows the light and dark palettes side by side. */
function ThemeThumbnail({ theme }: { theme: Preferences['theme'] }): ReactNode {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-row border border-border"
      style={{ direction: 'ltr' }}
    >
      <HomeThumbnail colors={theme === 'light' ? PALETTES.light : PALETTES.dark} />
      {theme === 'system' && (
        <View className="absolute overflow-hidden" style={{ width: THUMBNAIL_WIDTH / 2 }}>
          <HomeThumbnail colors={PALETTES.light} />
        </View>
      )}
    </View>
  );
}

export function ThemeChoices(): ReactNode {
  const { t } = useLocale();
  const theme = usePreference('theme');
  const updatePreferences = useUpdatePreferences();
  return (
    <View role="radiogroup" className="gap-3">
      {THEME_OPTIONS.map(({ value }) => (
        <ChoiceCard
          key={value}
          label={t(`settings.theme.names.${value}`)}
          isSelected={value === theme}
          onPress={() => updatePreferences({ theme: value })}
        >
          <ThemeThumbnail theme={value} />
        </ChoiceCard>
      ))}
    </View>
  );
}
