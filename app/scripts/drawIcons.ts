import path from 'node:path';
import sharp from 'sharp';
import { LOGO } from '../src/constants/logo';
import { APP_DIR } from './expo';

const [from, to] = LOGO.gradient;
const tile = (corner: number): string =>
  `<linearGradient id="g" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient><rect width="100" height="100" rx="${corner}" fill="url(#g)"/>`;
const mark = `<path d="${LOGO.path}" fill="none" stroke="white" stroke-width="${LOGO.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;

const IMAGES = [
  { name: 'icon', size: 1024, drawing: tile(0) + mark },
  // Android masks away the outer third.
  {
    name: 'adaptive-icon',
    size: 1024,
    drawing: `<g transform="translate(17 17) scale(.66)">${mark}</g>`,
  },
  { name: 'splash', size: 512, drawing: tile(28) + mark },
];

for (const { name, size, drawing } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).toFile(path.join(APP_DIR, 'assets', `${name}.png`));
}
