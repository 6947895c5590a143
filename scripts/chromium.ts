import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

// Browser tests use the Chromium on PATH. Without one, this fetches Playwright's own.
const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .some((folder) =>
    ['chromium', 'chromium-browser'].some((name) => existsSync(join(folder, name))),
  );

if (!onPath && !process.env.CHROMIUM_PATH && !existsSync(chromium.executablePath())) {
  console.log('No Chromium was found on PATH. Getting one for the browser tests…');
  execSync('npx playwright-core install chromium', { stdio: 'inherit' });
}
