export const BEAD_MATERIALS = [
  'amber',
  'oliveWood',
  'onyx',
  'pearl',
  'turquoise',
  'carnelian',
  'lapis',
  'jade',
] as const;

export type BeadMaterial = (typeof BEAD_MATERIALS)[number];

/** `styleId` is stored and backed up, so the order of `BEAD_MATERIALS` must not change. */
export function getBeadMaterial(styleId: number): BeadMaterial {
  return BEAD_MATERIALS[styleId - 1];
}

export function getStyleId(material: BeadMaterial): number {
  return BEAD_MATERIALS.indexOf(material) + 1;
}

/** A superellipse of radius 1, revolved around the cord. */
export interface BeadShape {
  /** Half the length along the cord. */
  halfLength: number;
  /** 2 is an ellipse. Lower values taper and higher values approach a cylinder. */
  exponent: number;
  ribCount?: number;
  isFaceted?: boolean;
}

export const BEAD_SHAPES: Record<BeadMaterial, BeadShape> = {
  amber: { halfLength: 1.2, exponent: 2 },
  oliveWood: { halfLength: 1.08, exponent: 2.7 },
  onyx: { halfLength: 1.02, exponent: 2, isFaceted: true },
  pearl: { halfLength: 1, exponent: 2 },
  turquoise: { halfLength: 0.76, exponent: 2.4 },
  carnelian: { halfLength: 1.3, exponent: 1.55 },
  lapis: { halfLength: 0.98, exponent: 5 },
  jade: { halfLength: 0.94, exponent: 2.15, ribCount: 8 },
};
