import { deferred } from '../ui/deferred';
import type { DrawingProps } from './shapes';

// Skia's WebAssembly is several times the size of the app, so it loads with the first chart.
// Skia's own loader is passed over because it remembers a failure for good.
export const Drawing = deferred<DrawingProps>(
  async () => {
    const { default: startCanvasKit } = await import('canvaskit-wasm/full');
    Object.assign(globalThis, {
      CanvasKit: await startCanvasKit({ locateFile: (file) => `/${file}` }),
    });
    return (await import('./SkiaDrawing')).default;
  },
  ({ fallback }) => fallback,
);
