import { createHash } from 'node:crypto';
import { appendFileSync, copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIR, resolvePackageFile, runExpo } from './expo';
import { iconFontFor } from './iconFont';

const DIST = path.join(APP_DIR, 'dist');
const SERVED_FROM_PACKAGES = {
  'canvaskit.wasm': 'canvaskit-wasm/bin/full/canvaskit.wasm',
  'inter.woff2': '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
};
const NEEDED_OFFLINE = /^(index\.html|_expo(?!.*sentry).*\.js)$|\.(wasm|woff2|ttf)$/;

function filesIn(folder: string, pattern: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
    pattern.test(name),
  );
}

function writeIconFont(): void {
  const sources = ['src', '../domain/src'].flatMap((folder) => {
    const root = path.join(APP_DIR, folder);
    return filesIn(root, /\.(tsx?|json)$/).map((name) => readFileSync(path.join(root, name)));
  });
  writeFileSync(path.join(DIST, 'icons.ttf'), iconFontFor(sources.join('')));
}

function listFilesForOffline(): void {
  const names = filesIn(DIST, NEEDED_OFFLINE);
  const hash = createHash('sha256');
  for (const name of names) hash.update(readFileSync(path.join(DIST, name)));
  const files = names.map((name) => `/${name.replaceAll(path.sep, '/')}`);
  const build = JSON.stringify({ id: hash.digest('hex'), files });
  appendFileSync(path.join(DIST, 'serviceWorker.js'), `\nconst BUILD = ${build};\n`);
}

runExpo(['export', '--platform', 'web', '--output-dir', DIST]);
for (const [name, source] of Object.entries(SERVED_FROM_PACKAGES)) {
  copyFileSync(resolvePackageFile(source), path.join(DIST, name));
}
writeIconFont();
listFilesForOffline();
