import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HeroCard } from '@/components/ui/HeroCard';
import { LOGO_PATHS } from '@/constants/logo';
import { useTheme } from '@/providers/ThemeProvider';

export function AppLogo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const markSize = size * 0.78;
  return (
    <HeroCard aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View>
        <Svg width={markSize} height={markSize} viewBox="0 0 100 100">
          <Path d={LOGO_PATHS.outerStar} fill="none" stroke={colors.heroGold} strokeWidth={2.6} />
          <Path d={LOGO_PATHS.innerStar} fill="none" stroke={colors.heroGold} strokeWidth={0.8} />
          <Path d={LOGO_PATHS.pages} fill={colors.onHero} />
          <Path d={LOGO_PATHS.stand} stroke={colors.heroGold} strokeWidth={2.6} />
        </Svg>
      </View>
    </HeroCard>
  );
}
