import type { BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';

export type SurfaceName = BeadMaterial | 'metal' | 'thread';

/**
 * The GLSL body of `describeSurface` for each material. It fills `surface` from:
 * - `point`: the position in the solid, offset so that each bead is cut from another part of it
 * - `ray`: the refracted view direction, for inclusions under the surface
 * - `facing`: 1 where the surface faces the viewer and 0 at the silhouette
 * - `transmission`: the light that crosses a translucent bead and gathers opposite the lamp
 */
export const SURFACE_SHADERS: Record<SurfaceName, string> = {
  amber: /* glsl */ `
    float cloud = fractalNoise((point + ray * 0.7) * 1.5);
    float nearFlakes = flecks((point + ray * 0.35) * 3.4, 0.3, 0.3);
    float farFlakes = flecks((point + ray * 0.8) * 7.0, 0.24, 0.3);
    surface.albedo = mix(deepColor, baseColor, 0.3) * 0.55;
    surface.glow = mix(deepColor, baseColor, facing * facing * (0.15 + cloud)) * 0.7
      + mix(baseColor, detailColor, transmission) * transmission * (0.4 + 1.9 * cloud)
      + detailColor * (nearFlakes * 0.45 + farFlakes * 0.35) * facing * cloud;
    surface.roughness = 0.04;`,

  oliveWood: /* glsl */ `
    float ring = length(point.xz + point.y * vec2(0.5, 0.25)) * 3.4 + fractalNoise(point * vec3(1.1, 0.5, 1.1)) * 3.2;
    float grain = smoothstep(0.3, 0.95, noise(vec3(ring * 2.6, seed.xy)));
    float fineGrain = noise(vec3(ring * 11.0, point.y * 2.0, seed.z));
    float pores = noise(point * vec3(42.0, 5.0, 42.0));
    vec3 sapwood = mix(baseColor, detailColor, noise(vec3(ring * 0.8, seed.yz)) * 0.8);
    surface.albedo = mix(sapwood, deepColor, min(grain * 0.85 + fineGrain * 0.42, 1.0)) * (0.74 + 0.2 * pores);
    surface.roughness = 0.4;`,

  onyx: /* glsl */ `
    float band = noise(vec3((point.y + point.x * 0.5 + noise(point * 1.2) * 0.5) * 6.0, seed.xy));
    surface.albedo = mix(deepColor, baseColor, 0.4) + detailColor * smoothstep(0.72, 1.0, band) * 0.05;
    surface.roughness = 0.34;
    surface.reflectance = 0.05;`,

  pearl: /* glsl */ `
    float thickness = (1.0 - facing) * 1.5 + noise(point * 1.3) * 0.7;
    vec3 interference = 0.5 + 0.5 * cos(6.283 * (thickness + vec3(0.0, 0.33, 0.6)));
    surface.albedo = mix(deepColor, baseColor, 0.15 + 0.85 * facing) * (0.82 + 0.18 * interference);
    surface.glow = mix(baseColor, detailColor, 0.6) * (0.04 + 0.14 * facing + 0.6 * transmission);
    surface.roughness = 0.3;
    surface.metalness = 0.3;`,

  turquoise: /* glsl */ `
    float mottle = fractalNoise(point * 2.6);
    float ridge = min(abs(fractalNoise(point * 1.5 + 7.0) - 0.5), abs(mottle - 0.42) + 0.008);
    float veinWidth = 0.006 + 0.03 * smoothstep(0.3, 0.9, noise(point * 1.7 + 3.0));
    float vein = 1.0 - smoothstep(veinWidth * 0.35, veinWidth, ridge);
    surface.albedo = mix(mix(deepColor, baseColor, smoothstep(0.2, 0.62, mottle)), detailColor, vein * 0.95);
    surface.roughness = 0.24 + 0.5 * vein;`,

  carnelian: /* glsl */ `
    vec3 inner = point + ray * 0.22;
    float layer = inner.y + inner.x * 0.4 + noise(inner * 1.1) * 0.9;
    float zone = noise(vec3(layer * 1.9, seed.xy));
    float band = smoothstep(0.55, 0.9, noise(vec3(layer * 11.0, seed.yz))) * smoothstep(0.35, 0.75, zone);
    vec3 body = mix(mix(deepColor, baseColor, 0.25 + 0.75 * zone), detailColor, band * 0.55);
    surface.albedo = body * 0.62;
    surface.glow = body * 0.3 * facing + mix(body, detailColor, 0.16) * transmission * 1.3;
    surface.roughness = 0.08;`,

  lapis: /* glsl */ `
    float mottle = fractalNoise(point * 3.4);
    float seam = fractalNoise(point * vec3(1.0, 2.2, 1.0) + 5.0);
    float pyrite = flecks(point * 11.0, 0.4, smoothstep(0.36, 0.7, seam) * 0.9);
    vec3 stone = mix(deepColor, baseColor, smoothstep(0.22, 0.72, mottle));
    stone += vec3(0.1, 0.14, 0.24) * smoothstep(0.58, 0.8, seam) * mottle * 2.0;
    surface.albedo = mix(stone, detailColor, pyrite);
    surface.glow = detailColor * pyrite * 0.25;
    surface.metalness = pyrite * 0.6;
    surface.roughness = 0.2;`,

  jade: /* glsl */ `
    float cloud = fractalNoise((point + ray * 0.4) * 1.7);
    vec3 body = mix(deepColor, baseColor, smoothstep(0.2, 0.58, cloud));
    body = mix(body, detailColor, smoothstep(0.5, 0.85, cloud) * 0.6);
    surface.albedo = body * 0.58;
    surface.glow = body * 0.2 + mix(body, detailColor, 0.2) * transmission * 0.7;
    surface.roughness = 0.16;`,

  metal: /* glsl */ `
    surface.metalness = 0.85;
    surface.roughness = 0.3;`,

  thread: /* glsl */ `
    float fibre = noise(vec3(normalize(localPosition.xz) * 13.0, localPosition.y * 0.7));
    surface.albedo = baseColor * (0.5 + 0.95 * fibre);
    surface.glow = baseColor * 0.12;
    surface.metalness = 0.25;
    surface.roughness = 0.9;`,
};
