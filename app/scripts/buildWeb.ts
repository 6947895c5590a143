import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIR, resolvePackageFile, runExpo } from './expo';

const DIST = path.join(APP_DIR, 'dist');
const SERVED_FROM_PACKAGES = {
  'canvaskit.wasm': 'canvaskit-wasm/bin/full/canvaskit.wasm',
  'inter.woff2': '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
};

runExpo(['export', '--platform', 'web', '--output-dir', DIST]);
for (const [name, source] of Object.entries(SERVED_FROM_PACKAGES)) {
  copyFileSync(resolvePackageFile(source), path.join(DIST, name));
}
