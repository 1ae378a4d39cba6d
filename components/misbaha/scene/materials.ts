import type { ShaderMaterial } from 'three';

import type { BeadColors } from '@/constants/beads';

import { SURFACE_SHADERS, type SurfaceName } from './surfaceShaders';
import { THREE } from './three';

// three's own image-based lighting renders into half-float targets, which OpenGL ES 3.0 does not guarantee, and
// expo-gl has no multisampled ones. These shaders compute the lamps and the markings, and sample no texture.

const VERTEX_SHADER = /* glsl */ `
  attribute vec3 instanceSeed;
  varying vec3 seed, localPosition, localRay, viewNormal, viewDirection;

  // The camera is orthographic. An eye at a finite distance makes the highlights travel along the strand.
  const vec3 EYE = vec3(0.0, 0.0, 600.0);

  void main() {
    mat4 transform = modelViewMatrix * instanceMatrix;
    vec4 viewPosition = transform * vec4(position, 1.0);
    seed = instanceSeed;
    localPosition = position;
    viewNormal = mat3(transform) * normal;
    viewDirection = normalize(EYE - vec3(viewPosition.xy, 0.0));
    localRay = refract(normalize(-viewDirection * mat3(transform)), normal, 0.66);
    gl_Position = projectionMatrix * viewPosition;
  }
`;

const NOISE_FUNCTIONS = /* glsl */ `
  float hash(vec3 cell) {
    vec3 scrambled = fract(cell * 0.1031);
    scrambled += dot(scrambled, scrambled.zyx + 31.32);
    return fract((scrambled.x + scrambled.y) * scrambled.z);
  }

  float noise(vec3 point) {
    vec3 cell = floor(point);
    vec3 weight = smoothstep(0.0, 1.0, fract(point));
    const vec2 STEP = vec2(0.0, 1.0);
    vec4 near = vec4(hash(cell), hash(cell + STEP.yxx), hash(cell + STEP.xyx), hash(cell + STEP.yyx));
    vec4 far = vec4(hash(cell + STEP.xxy), hash(cell + STEP.yxy), hash(cell + STEP.xyy), hash(cell + STEP.yyy));
    vec4 face = mix(near, far, weight.z);
    vec2 edge = mix(face.xy, face.zw, weight.y);
    return mix(edge.x, edge.y, weight.x);
  }

  float fractalNoise(vec3 point) {
    return noise(point) * 0.56 + noise(point.yzx * 2.1 + 3.7) * 0.29 + noise(point.zxy * 4.7 + 9.1) * 0.15;
  }

  // Returns 1 inside a speck. "density" is the share of unit cells that hold one.
  float flecks(vec3 point, float radius, float density) {
    vec3 cell = floor(point);
    vec3 center = 0.3 + 0.4 * vec3(hash(cell + 1.0), hash(cell + 2.0), hash(cell + 3.0));
    float size = radius * (0.5 + 0.5 * hash(cell + 4.0));
    return step(hash(cell), density) * (1.0 - smoothstep(size * 0.6, size, distance(fract(point), center)));
  }
`;

const LIGHTING_FUNCTIONS = /* glsl */ `
  const vec3 KEY_DIRECTION = normalize(vec3(-0.55, 0.68, 0.55));
  const vec3 RIM_DIRECTION = normalize(vec3(0.9, -0.1, -0.05));

  // A rectangular lamp whose edge blurs with roughness while its energy stays about the same.
  float softbox(vec3 ray, vec3 direction, vec2 halfSize, float roughness) {
    vec3 side = normalize(cross(vec3(0.0, 1.0, 0.0), direction));
    vec2 offset = vec2(dot(ray, side), dot(ray, cross(direction, side))) / max(dot(ray, direction), 0.001);
    float edgeDistance = length(max(abs(offset) - halfSize + 0.1, 0.0)) - 0.1;
    float blur = 0.03 + roughness * roughness * 2.6;
    return (1.0 - smoothstep(-blur, blur, edgeDistance)) * (1.0 + 0.5 * clamp(offset.y, -1.0, 1.0)) / (1.0 + blur * 3.0);
  }

  vec3 studioLight(vec3 ray, float roughness) {
    float horizon = smoothstep(-0.25 - roughness, 0.3 + roughness, ray.y);
    return mix(vec3(0.1, 0.08, 0.06), vec3(0.5, 0.52, 0.58), horizon)
      + vec3(1.0, 0.97, 0.92) * 48.0 * softbox(ray, KEY_DIRECTION, vec2(0.3, 0.24), roughness)
      + vec3(0.8, 0.9, 1.0) * 5.0 * softbox(ray, RIM_DIRECTION, vec2(0.16, 0.75), roughness);
  }

  vec3 shadeSurface(Surface surface, vec3 normal, vec3 view, float facing) {
    float key = pow(max(dot(normal, KEY_DIRECTION) * 0.75 + 0.25, 0.0), 1.4);
    vec3 diffuse = surface.albedo * (0.15 + 1.5 * key + 0.12 * max(-normal.y, 0.0));
    vec3 reflectance = mix(vec3(surface.reflectance), surface.albedo, surface.metalness);
    vec3 fresnel = reflectance + (1.0 - reflectance) * pow(1.0 - facing, 4.0) * 0.55 * (1.0 - surface.roughness);
    vec3 reflection = studioLight(reflect(-view, normal), surface.roughness) * fresnel;
    return diffuse * (1.0 - surface.metalness) + reflection + surface.glow;
  }
`;

function createFragmentShader(surfaceName: SurfaceName): string {
  return /* glsl */ `
    uniform vec3 baseColor, deepColor, detailColor;
    varying vec3 seed, localPosition, localRay, viewNormal, viewDirection;

    struct Surface { vec3 albedo; vec3 glow; float roughness; float metalness; float reflectance; };

    ${NOISE_FUNCTIONS}
    ${LIGHTING_FUNCTIONS}

    Surface describeSurface(vec3 point, vec3 ray, float facing, float transmission) {
      Surface surface = Surface(baseColor, vec3(0.0), 0.5, 0.0, 0.045);
      ${SURFACE_SHADERS[surfaceName]}
      return surface;
    }

    void main() {
      vec3 normal = normalize(viewNormal);
      vec3 view = normalize(viewDirection);
      float facing = clamp(dot(normal, view), 0.0, 1.0);
      vec2 focusOffset = normal.xy + KEY_DIRECTION.xy * 0.62;
      float transmission = exp(-3.2 * dot(focusOffset, focusOffset)) * smoothstep(0.05, 0.6, facing);
      Surface surface = describeSurface(localPosition + seed, localRay, facing, transmission);
      vec3 radiance = shadeSurface(surface, normal, view, facing);
      // A film curve: highlights roll off, and the exponent deepens the shadows.
      gl_FragColor = vec4(pow(1.0 - exp(-1.55 * max(radiance, 0.0)), vec3(1.18)), 1.0);
      #include <colorspace_fragment>
    }
  `;
}

type SurfaceColors = Pick<BeadColors, 'base'> & Partial<Pick<BeadColors, 'deep' | 'detail'>>;

/** The material is for instanced meshes from `Instances`. */
export function createSurfaceMaterial(
  surfaceName: SurfaceName,
  { base, deep = base, detail = base }: SurfaceColors,
): ShaderMaterial {
  return new THREE.ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: createFragmentShader(surfaceName),
    uniforms: {
      baseColor: { value: new THREE.Color(base) },
      deepColor: { value: new THREE.Color(deep) },
      detailColor: { value: new THREE.Color(detail) },
    },
  });
}

/** A soft disc on a plane of two by two units. Black composites the same with or without premultiplied alpha. */
export function createShadowMaterial(): ShaderMaterial {
  return new THREE.ShaderMaterial({
    transparent: true,
    depthWrite: false,
    vertexShader: /* glsl */ `
      varying vec2 offset;
      void main() {
        offset = position.xy;
        gl_Position = projectionMatrix * modelViewMatrix * instanceMatrix * vec4(position, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      varying vec2 offset;
      void main() {
        gl_FragColor = vec4(0.0, 0.0, 0.0, 0.24 * (1.0 - smoothstep(0.0, 1.0, length(offset))));
      }
    `,
  });
}
