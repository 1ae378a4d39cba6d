import type { BufferGeometry, InstancedBufferAttribute, ShaderMaterial } from 'three';

import { createShadowMaterial } from './materials';
import { THREE } from './three';

export interface Placement {
  x: number;
  y: number;
  z?: number;
  /** The rotation in the plane of the screen, in radians. */
  angle?: number;
  /** The rotation around the geometry's own y axis, in radians. */
  roll?: number;
  /** Selects the markings of the instance. */
  seed?: number;
}

const matrix = new THREE.Matrix4();
const rotation = new THREE.Euler();

/** Up to `capacity` copies of one solid, in one draw call. It owns its geometry and material. */
export class Instances extends THREE.InstancedMesh<BufferGeometry, ShaderMaterial> {
  private readonly seeds: InstancedBufferAttribute;

  constructor(geometry: BufferGeometry, material: ShaderMaterial, capacity: number) {
    super(geometry, material, capacity);
    this.seeds = new THREE.InstancedBufferAttribute(new Float32Array(capacity * 3), 3);
    geometry.setAttribute('instanceSeed', this.seeds);
    // three computes the bounds of an instanced mesh only once, and these instances move.
    this.frustumCulled = false;
  }

  setPlacements(placements: Placement[]): void {
    placements.forEach(({ x, y, z = 0, angle = 0, roll = 0, seed = 0 }, index) => {
      matrix.makeRotationFromEuler(rotation.set(0, roll, angle, 'ZYX')).setPosition(x, y, z);
      this.setMatrixAt(index, matrix);
      this.seeds.setXYZ(index, 3 * Math.sin(seed * 2.4), 1.7 * seed, 3 * Math.cos(seed * 1.3));
    });
    this.count = placements.length;
    this.instanceMatrix.needsUpdate = true;
    this.seeds.needsUpdate = true;
  }

  override dispose(): void {
    this.geometry.dispose();
    this.material.dispose();
    super.dispose();
  }
}

/** Turns a solid of revolution so that its axis lies along a cord of slope `angle`. */
export function alignWithCord(placement: Placement & { angle: number }): Placement {
  return { ...placement, angle: placement.angle - Math.PI / 2 };
}

export function createShadows(capacity: number): Instances {
  return new Instances(new THREE.PlaneGeometry(3.2, 3.2), createShadowMaterial(), capacity);
}

/** Returns the shadow of a bead, which falls behind it and away from the lamp. */
export function placeShadow({ x, y }: Placement): Placement {
  return { x: x + 0.25, y: y - 0.55, z: -2 };
}
