/**
 * No two of these are easily mistaken for each other. Their count is prime, so the weighted
 * check below changes with any one wrong character and any two that trade places.
 */
const ALPHABET = '34679ACDEFHJKMNPQRTVWXY';
export const REFERENCE_LENGTH = 10;

function checkCharacter(body: string): string {
  // The check character itself weighs -1, which no other position does.
  const total = [...body].reduce(
    (running, character, index) => running + ALPHABET.indexOf(character) * (index + 1),
    0,
  );
  return ALPHABET.charAt(total % ALPHABET.length);
}

/** `randomBelow(n)` gives a whole number from 0 to n - 1. */
export function makeReference(randomBelow: (limit: number) => number): string {
  const body = Array.from({ length: REFERENCE_LENGTH - 1 }, () =>
    ALPHABET.charAt(randomBelow(ALPHABET.length)),
  ).join('');
  return body + checkCharacter(body);
}

export function isReference(text: string): boolean {
  return (
    text.length === REFERENCE_LENGTH &&
    [...text].every((character) => ALPHABET.includes(character)) &&
    text.endsWith(checkCharacter(text.slice(0, -1)))
  );
}

/** Banks change the case, add spaces and break lines, so only letters and digits count. */
export function squeeze(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** One wrong, missing or extra character, or two neighbours swapped. */
function isOneSlipFrom(reference: string, typed: string): boolean {
  let at = 0;
  while (at < reference.length && reference[at] === typed[at]) at += 1;
  const [wanted, got] = [reference.slice(at), typed.slice(at)];
  return (
    wanted.slice(1) === got.slice(1) ||
    wanted.slice(1) === got ||
    wanted === got.slice(1) ||
    (wanted[0] === got[1] && wanted[1] === got[0] && wanted.slice(2) === got.slice(2))
  );
}

export interface FoundReferences {
  exact: string[];
  /** One slip away from the text, so never to be credited without a decision. Empty when one is exact. */
  near: string[];
}

// One slip cannot touch both a reference's first four characters and its last five.
const HEAD = 4;
const TAIL = 5;
const SLIPPED_LENGTHS = [REFERENCE_LENGTH - 1, REFERENCE_LENGTH, REFERENCE_LENGTH + 1];

/** Indexes the known references once; each search then takes time in proportion to its text. */
export function referenceFinder(known: Iterable<string>): (text: string) => FoundReferences {
  const all = new Set(known);
  const byEnd = new Map<string, string[]>();
  for (const reference of all) {
    for (const end of [reference.slice(0, HEAD), reference.slice(-TAIL)]) {
      const sharing = byEnd.get(end);
      if (sharing) sharing.push(reference);
      else byEnd.set(end, [reference]);
    }
  }

  function nearIn(text: string): string[] {
    const near = new Set<string>();
    for (let at = 0; at < text.length; at += 1) {
      for (const reference of byEnd.get(text.slice(at, at + HEAD)) ?? []) {
        const typings = SLIPPED_LENGTHS.map((length) => text.slice(at, at + length));
        if (typings.some((typed) => isOneSlipFrom(reference, typed))) near.add(reference);
      }
      const end = at + TAIL;
      if (end > text.length) continue;
      for (const reference of byEnd.get(text.slice(at, end)) ?? []) {
        const typings = SLIPPED_LENGTHS.map((length) => text.slice(Math.max(0, end - length), end));
        if (typings.some((typed) => isOneSlipFrom(reference, typed))) near.add(reference);
      }
    }
    return [...near];
  }

  return (entry) => {
    const text = squeeze(entry);
    const exact = new Set<string>();
    for (let at = 0; at + REFERENCE_LENGTH <= text.length; at += 1) {
      const candidate = text.slice(at, at + REFERENCE_LENGTH);
      if (all.has(candidate)) exact.add(candidate);
    }
    return { exact: [...exact], near: exact.size ? [] : nearIn(text) };
  };
}
