import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const APP_DIR = path.resolve(__dirname, '..');
export const resolvePackageFile = createRequire(path.join(APP_DIR, 'package.json')).resolve;

export function runExpo(args: string[]): void {
  execFileSync(process.execPath, [resolvePackageFile('expo/bin/cli'), ...args], {
    cwd: APP_DIR,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
}
