import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';

interface Part {
  workspace: string;
  make(target: string): Promise<void> | void;
}

const GENERATED = /^(node_modules|dist.*|test|ios|android|\..*|canvaskit\.wasm|.*\.tsbuildinfo)$/;
const COMPRESSIBLE = /\.(js|css|wasm|ttf|svg|json)$/;

function filesIn(path: string, skipped?: RegExp): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) =>
    skipped?.test(name) ? [] : filesIn(join(path, name), skipped),
  );
}

function fingerprint(workspace: string): string {
  const hash = createHash('sha256');
  const inputs = [workspace, 'domain', 'package-lock.json', 'scripts/build.ts'];
  for (const file of inputs.flatMap((input) => filesIn(input, GENERATED)))
    hash.update(file).update(readFileSync(file));
  const publicSettings = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  return hash.update(JSON.stringify(publicSettings)).digest('hex');
}

function webPart(workspace: string, script: string): Part {
  return {
    workspace,
    make(target) {
      execSync(`npm run ${script} -w ${workspace}`, { stdio: 'inherit' });
      cpSync(join(workspace, 'dist'), target, { recursive: true });
      for (const file of filesIn(target).filter((name) => COMPRESSIBLE.test(name))) {
        writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
      }
    },
  };
}

const PARTS: Record<string, Part> = {
  server: {
    workspace: 'backend',
    async make(outdir) {
      const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
        dependencies: object;
      };
      await build({
        entryPoints: ['backend/src/wealth.ts'],
        outdir,
        bundle: true,
        splitting: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        external: Object.keys(dependencies),
      });
    },
  },
  console: webPart('console', 'build'),
  app: webPart('app', 'build:web'),
};

// Builds the parts named, or all of them, where their sources have changed.
const asked = process.argv.slice(2);
mkdirSync('.cache', { recursive: true });
for (const [name, part] of Object.entries(PARTS)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const [target, stamp] = [join('dist', name), join('.cache', `${name}.built`)];
  const sources = fingerprint(part.workspace);
  if (existsSync(target) && existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) continue;
  console.log(`Building the ${name}…`);
  for (const stale of [stamp, target]) rmSync(stale, { recursive: true, force: true });
  await part.make(target);
  writeFileSync(stamp, sources);
}
