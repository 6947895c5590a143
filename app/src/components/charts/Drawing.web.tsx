import { lazy } from 'react';

// Skia's WebAssembly is several times the size of the app, so it loads with the first chart.
export const Drawing = lazy(async () => {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return import('./SkiaDrawing');
});
