import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/findChromium';

const QUIET_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** `CHROMIUM`, or the one on PATH, or else Playwright's own. */
export function launchChromium() {
  return chromium.launch({ executablePath: findChromium(), args: QUIET_FLAGS });
}

/** Saves what the page shows to `screenshots/<name>.png`. `whole` also takes what must be scrolled to. */
export async function screenshot(page, name, { whole = false } = {}) {
  const viewport = page.viewportSize();
  if (whole) {
    const hidden = await page.evaluate(() =>
      Math.max(
        ...[...document.querySelectorAll('div')]
          .filter((box) => /auto|scroll/.test(getComputedStyle(box).overflowY))
          .map((box) => box.scrollHeight - box.clientHeight),
        0,
      ),
    );
    await page.setViewportSize({ ...viewport, height: viewport.height + Math.min(hidden, 3000) });
  }
  await page.waitForLoadState('networkidle');
  // Sheets slide and charts draw in frames of their own.
  await page.waitForTimeout(600);
  await page.screenshot({ path: join(import.meta.dirname, '../../screenshots', `${name}.png`) });
  await page.setViewportSize(viewport);
}
