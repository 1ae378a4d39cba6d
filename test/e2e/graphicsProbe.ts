import type { Page } from '@playwright/test';

interface GraphicsStatistics {
  frameCount: number;
  maxDrawCallCount: number;
  maxTriangleCount: number;
  liveBufferCount: number;
  liveProgramCount: number;
  reactCommitCount: number;
}

declare global {
  var graphicsStatistics: GraphicsStatistics;
}

/** Counts WebGL calls and React commits from outside the app. Install it before the launch. */
export async function installGraphicsProbe(page: Page) {
  await page.addInitScript(() => {
    const statistics = {
      frameCount: 0,
      maxDrawCallCount: 0,
      maxTriangleCount: 0,
      liveBufferCount: 0,
      liveProgramCount: 0,
      reactCommitCount: 0,
    };
    globalThis.graphicsStatistics = statistics;
    let frame = { drawCallCount: 0, triangleCount: 0 };

    function observeMethod(name: keyof WebGL2RenderingContext, observe: (...parameters: number[]) => void) {
      const prototype = WebGL2RenderingContext.prototype;
      const method = prototype[name] as (...parameters: number[]) => unknown;
      Object.assign(prototype, {
        [name](...parameters: number[]) {
          observe(...parameters);
          return method.apply(this, parameters);
        },
      });
    }

    function recordDraw(vertexCount: number, instanceCount = 1) {
      frame.drawCallCount += 1;
      frame.triangleCount += (vertexCount / 3) * instanceCount;
      statistics.maxDrawCallCount = Math.max(statistics.maxDrawCallCount, frame.drawCallCount);
      statistics.maxTriangleCount = Math.max(statistics.maxTriangleCount, frame.triangleCount);
    }

    observeMethod('clear', () => {
      statistics.frameCount += 1;
      frame = { drawCallCount: 0, triangleCount: 0 };
    });
    observeMethod('drawArrays', (_mode, _first, count) => recordDraw(count));
    observeMethod('drawElements', (_mode, count) => recordDraw(count));
    observeMethod('drawArraysInstanced', (_mode, _first, count, instances) => recordDraw(count, instances));
    observeMethod('drawElementsInstanced', (_mode, count, _type, _offset, instances) =>
      recordDraw(count, instances),
    );
    observeMethod('createBuffer', () => (statistics.liveBufferCount += 1));
    observeMethod('deleteBuffer', () => (statistics.liveBufferCount -= 1));
    observeMethod('createProgram', () => (statistics.liveProgramCount += 1));
    observeMethod('deleteProgram', () => (statistics.liveProgramCount -= 1));

    // Every React renderer, including Fiber's, reports its commits to the DevTools hook.
    Object.assign(globalThis, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot: () => (statistics.reactCommitCount += 1),
        onCommitFiberUnmount: () => undefined,
      },
    });
  });
}

export function readGraphicsStatistics(page: Page) {
  return page.evaluate(() => graphicsStatistics);
}

/** Returns how many frames the app draws while the browser offers it `opportunityCount`. */
export function countDrawnFrames(page: Page, opportunityCount = 20) {
  return page.evaluate(async (count) => {
    const initialFrameCount = graphicsStatistics.frameCount;
    for (let index = 0; index < count; index += 1) await new Promise(requestAnimationFrame);
    return graphicsStatistics.frameCount - initialFrameCount;
  }, opportunityCount);
}
