import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type Weight = 'regular' | 'bold';

const { resolve } = createRequire(import.meta.url);

const INTER: Record<Weight, string> = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

/** Tried in order for what Inter lacks. Unifont is coarse, but has every other living script. */
const FALLBACKS = [
  ['noto-sans-tamil', 'tamil'],
  ['noto-sans-devanagari', 'devanagari'],
  ['noto-sans-thai', 'thai'],
  ['noto-sans-arabic', 'arabic'],
  ['noto-sans-sc', 'chinese-simplified'],
  ['unifont', 'latin'],
].map(([family, subset]) => `@fontsource/${family}/files/${family}-${subset}-400-normal.woff`);

interface Face {
  path: string;
  font: Font;
}

const faces = new Map<string, Face>();

function faceOf(file: string): Face {
  let face = faces.get(file);
  if (!face) {
    const path = resolve(file);
    face = { path, font: create(readFileSync(path)) as Font };
    faces.set(file, face);
  }
  return face;
}

function covers(file: string, text: string): boolean {
  const { font } = faceOf(file);
  return [...text].every((letter) => font.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0));
}

export interface Run {
  fontPath: string;
  text: string;
}

const graphemes = new Intl.Segmenter();
const PLAIN = /^[ -~]*$/;
const EMOJI = /\p{Emoji_Presentation}|\uFE0F/u;
export const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

export function lettersOf(text: string): string[] {
  return Array.from(graphemes.segment(text), ({ segment }) => segment);
}

/** Splits text into stretches that one font can draw. Emoji, which no font here has, are left out. */
export function runsOf(text: string, weight: Weight): Run[] {
  if (PLAIN.test(text)) return [{ fontPath: faceOf(INTER[weight]).path, text }];

  const runs: Run[] = [];
  const letters = lettersOf(text.normalize('NFC').replace(/\s+/g, ' '));
  letters.forEach((letter, index) => {
    const last = runs.at(-1);
    // Words that read right to left must stay in one run, or they come out in reverse order.
    const joinsWords =
      letter === ' ' &&
      RIGHT_TO_LEFT.test(letters[index - 1] ?? '') &&
      RIGHT_TO_LEFT.test(letters[index + 1] ?? '');
    if (last && joinsWords) {
      last.text += letter;
      return;
    }
    const file = [INTER[weight], ...FALLBACKS].find((candidate) => covers(candidate, letter));
    if (!file && EMOJI.test(letter)) return;
    const fontPath = faceOf(file ?? INTER[weight]).path;
    const drawn = file ? letter : '□';
    if (last?.fontPath === fontPath) last.text += drawn;
    else runs.push({ fontPath, text: drawn });
  });
  return runs;
}
