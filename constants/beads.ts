import type { BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';

export interface BeadColors {
  base: string;
  deep: string;
  /** The veins, flecks or inner light of the material. */
  detail: string;
  /** The cord and the tassel. */
  thread: string;
  /** The separators and the cap of the tassel. */
  metal: string;
}

const GOLD = '#F2C46B';
const SILVER = '#DDE1E8';

/** Materials keep their colours in both themes. */
export const BEAD_COLORS: Record<BeadMaterial, BeadColors> = {
  amber: { base: '#E07C0A', deep: '#5E1A02', detail: '#FFC23D', thread: '#8A4B22', metal: GOLD },
  oliveWood: { base: '#C08542', deep: '#542A0E', detail: '#E0B270', thread: '#66753A', metal: GOLD },
  onyx: { base: '#2B2D35', deep: '#060608', detail: '#9AA0AE', thread: '#7C8494', metal: SILVER },
  pearl: { base: '#FBF2E2', deep: '#B8A594', detail: '#F7D9D6', thread: '#CDB287', metal: GOLD },
  turquoise: { base: '#35C2C4', deep: '#12868F', detail: '#3F2C1B', thread: '#1C7C86', metal: SILVER },
  carnelian: { base: '#C4290F', deep: '#4D0605', detail: '#FF9660', thread: '#93222A', metal: SILVER },
  lapis: { base: '#2545C2', deep: '#0A1257', detail: '#F0CB70', thread: '#C79F4B', metal: GOLD },
  jade: { base: '#3E9E66', deep: '#0B452B', detail: '#BDE8BC', thread: '#A82F2B', metal: GOLD },
};

export const BEAD_HIGHLIGHT_COLOR = '#FFFFFF';
