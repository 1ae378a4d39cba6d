import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

const BEAD_COUNT = 8;
const LOOP = { centerX: 12, centerY: 9, radius: 6.2 };

const BEAD_CENTERS = Array.from({ length: BEAD_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / BEAD_COUNT;
  return {
    cx: LOOP.centerX + LOOP.radius * Math.sin(angle),
    cy: LOOP.centerY + LOOP.radius * Math.cos(angle),
  };
});

interface MisbahaIconProps {
  size?: number;
  color?: ColorToken;
}

/** A loop of beads with a tassel, on Feather's 24-point grid. Neither icon set has one. */
export function MisbahaIcon({ size = 20, color = 'foreground' }: MisbahaIconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G fill="none" stroke={colors[color]} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        {BEAD_CENTERS.map((center, index) => (
          <Circle key={index} {...center} r={1.6} />
        ))}
        <Path d="M12 17v6M12 19l-2.6 3.6M12 19l2.6 3.6" />
      </G>
    </Svg>
  );
}
