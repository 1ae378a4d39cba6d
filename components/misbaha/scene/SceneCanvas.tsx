import { Canvas, useFrame, useThree } from '@react-three/fiber/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebGLRenderer } from 'three';

import { useElementSize } from '@/hooks/useElementSize';
import { subscribeToForeground } from '@/providers/subscribeToForeground';

import type { Instances } from './Instances';

/** Fiber sizes an orthographic camera so that one unit is one point, with the origin in the centre. */
const CAMERA = { position: [0, 0, 500], near: 1, far: 1000 } as const;

function throwOnShaderError({ gl }: { gl: WebGLRenderer }): void {
  gl.debug.onShaderError = (context, program) => {
    throw new Error(`Shader program failed to link: ${context.getProgramInfoLog(program)}`);
  };
}

/** Draws each frame. An error in an animation frame would end the app, so it is rethrown to the error boundary. */
function GuardedRenderer(): null {
  const invalidate = useThree((state) => state.invalidate);
  const [error, setError] = useState<unknown>(null);
  if (error) throw error;

  // A frame that was due while the app was in the background may not have reached the surface.
  useEffect(() => subscribeToForeground(() => invalidate()), [invalidate]);

  useFrame(({ gl, scene, camera }) => {
    try {
      gl.render(scene, camera);
    } catch (renderError) {
      setError(renderError);
    }
  }, 1);
  return null;
}

/** Adds `meshes` to the scene, and frees their GL resources when they are replaced or unmounted. */
export function Meshes({ meshes, scale }: { meshes: Instances[]; scale: number }): ReactNode {
  const invalidate = useThree((state) => state.invalidate);
  useEffect(() => {
    invalidate();
    return () => meshes.forEach((mesh) => mesh.dispose());
  }, [meshes, invalidate]);

  return (
    <group scale={scale}>
      {meshes.map((mesh) => (
        <primitive key={mesh.uuid} object={mesh} />
      ))}
    </group>
  );
}

/**
 * A transparent GL surface over its parent. It draws only on demand and lets touches through.
 * Each size gets its own surface: expo-gl resizes its buffers after Fiber has drawn for the new size, which
 * would leave that frame blank or stretched until the next touch.
 */
export function SceneCanvas({ children }: PropsWithChildren): ReactNode {
  const [size, handleLayout] = useElementSize();
  return (
    <View aria-hidden pointerEvents="none" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && (
        <Canvas
          key={`${size.width}x${size.height}`}
          flat
          orthographic
          frameloop="demand"
          camera={CAMERA}
          pointerEvents="none"
          onCreated={throwOnShaderError}
        >
          {children}
          <GuardedRenderer />
        </Canvas>
      )}
    </View>
  );
}
