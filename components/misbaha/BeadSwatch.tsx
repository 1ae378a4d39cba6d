import { memo, useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { BEAD_COLORS, BEAD_HIGHLIGHT_COLOR } from '@/constants/beads';
import type { BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';

/** A flat drawing of one bead, which needs no GL. */
export const BeadSwatch = memo(function BeadSwatch({
  material,
  size,
}: {
  material: BeadMaterial;
  size: number;
}): ReactNode {
  const gradientId = useId();
  const { base, deep } = BEAD_COLORS[material];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 20 20">
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={7} cy={6} r={15}>
          <Stop offset={0} stopColor={BEAD_HIGHLIGHT_COLOR} />
          <Stop offset={0.22} stopColor={base} />
          <Stop offset={0.5} stopColor={base} />
          <Stop offset={1} stopColor={deep} />
        </RadialGradient>
      </Defs>
      <Circle cx={10} cy={10} r={10} fill={`url(#${gradientId})`} />
    </Svg>
  );
});
