import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { findChromium } from './findChromium';

// Browser tests use the Chromium on PATH. Without one, this fetches Playwright's own.
if (!findChromium() && !existsSync(chromium.executablePath())) {
  console.log('No Chromium was found on PATH. Getting one for the browser tests…');
  execSync('npx playwright-core install chromium', { stdio: 'inherit' });
}
