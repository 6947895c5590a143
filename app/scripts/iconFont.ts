import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { resolvePackageFile } from './expo';

const VENDORED = '@expo/vector-icons/build/vendor/react-native-vector-icons';

type TrueType = Font & {
  directory: { tables: { glyf: { offset: number } } };
  loca: { offsets: number[] };
};

/**
 * Ionicons with only the icons that the source names, filled and outlined. The other outlines are
 * zeroed in place, which leaves a valid font that compresses to a quarter.
 */
export function iconFontFor(source: string): Buffer {
  const bytes = readFileSync(resolvePackageFile(`${VENDORED}/Fonts/Ionicons.ttf`));
  const codePoints: Record<string, number> = JSON.parse(
    readFileSync(resolvePackageFile(`${VENDORED}/glyphmaps/Ionicons.json`), 'utf8'),
  );
  const quoted = new Set(source.match(/(?<=['"`])[a-z-]+(?=['"`])/g));
  const font = create(bytes) as TrueType;
  const used = new Set(
    Object.entries(codePoints)
      .filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')))
      .map(([, codePoint]) => font.glyphForCodePoint(codePoint).id),
  );

  const starts = font.loca.offsets.map((offset) => font.directory.tables.glyf.offset + offset);
  for (let id = 0; id < font.numGlyphs; id++) {
    if (!used.has(id)) bytes.fill(0, starts[id], starts[id + 1]);
  }
  return bytes;
}
