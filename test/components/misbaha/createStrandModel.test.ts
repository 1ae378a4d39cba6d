import { createStrandModel } from '@/components/misbaha/scene/createStrandModel';
import type { Instances } from '@/components/misbaha/scene/Instances';
import { BEAD_MATERIALS } from '@/src/core/domain/misbaha/beadStyles';
import { measureStage } from '@/src/core/domain/misbaha/layoutStrand';

const PHONE_STAGE = { width: 390, height: 300 };
const WIDEST_STAGE = { width: 720, height: 120 };

function countTriangles({ geometry, count }: Instances) {
  return ((geometry.index ?? geometry.attributes.position).count / 3) * count;
}

it.each(BEAD_MATERIALS)('draws %s within 10 draw calls, 50,000 triangles and its buffers', (material) => {
  for (const size of [PHONE_STAGE, WIDEST_STAGE]) {
    const { meshes, applyPose } = createStrandModel(material, measureStage(size));
    expect(meshes.length).toBeLessThanOrEqual(10);

    for (let position = 0; position < 33; position += 0.5) {
      applyPose({ position, scroll: Math.floor(position) });
      expect(meshes.reduce((total, mesh) => total + countTriangles(mesh), 0)).toBeLessThanOrEqual(50_000);
      expect(meshes.filter((mesh) => mesh.count > mesh.instanceMatrix.count)).toHaveLength(0);
    }
  }
});
