import { BUNDLED_INSTRUMENTS } from '@wealth/domain/catalog/instruments';
import type { Ctx } from '../../runtime/context';
import { readInstruments, type Catalogue, type ListedInstrument } from './instruments';

interface Entry {
  instrument: ListedInstrument;
  /** The exchange's code without punctuation, so that "brk b" finds BRK.B. */
  code: string;
  /** Each word follows a space. */
  name: string;
  /** The code and the name, with a bundled instrument's keywords and sector. */
  words: string;
  /** Bundled instruments are the well-known ones, and keep their order. */
  fame: number;
}

interface Query {
  symbol: string;
  code: string;
  phrase: string;
  words: string[];
}

const UNKNOWN = BUNDLED_INSTRUMENTS.length;
const WORST_RANK = 6;
const BUNDLED = new Map(BUNDLED_INSTRUMENTS.map((each, fame) => [each.symbol, { ...each, fame }]));
const indexes = new WeakMap<Catalogue, Entry[]>();

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
  return plain.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function spaced(text: string): string {
  return ` ${wordsOf(text).join(' ')}`;
}

function indexOf(catalogue: Catalogue): Entry[] {
  const index =
    indexes.get(catalogue) ??
    [...catalogue.values()]
      .map((instrument) => {
        const { keywords = '', sector = '', fame = UNKNOWN } = BUNDLED.get(instrument.symbol) ?? {};
        const name = spaced(instrument.name).replace(/^ the /, ' ');
        const code = wordsOf(instrument.code).join('');
        const words = spaced(`${code} ${instrument.name} ${keywords} ${sector}`);
        return { instrument, code, name, words, fame };
      })
      .sort((a, b) => a.fame - b.fame || a.code.length - b.code.length);
  indexes.set(catalogue, index);
  return index;
}

/** Lower is better; null is no match. */
function rankOf({ instrument, code, name, words, fame }: Entry, query: Query): number | null {
  if (instrument.symbol === query.symbol) return 0;
  if (code === query.code) return 1;
  const tier = fame === UNKNOWN ? 4 : 2;
  if (code.startsWith(query.code) || name.startsWith(query.phrase)) return tier;
  if (query.words.every((word) => words.includes(word))) return tier + 1;
  return query.code.length > 2 && name.includes(query.code) ? WORST_RANK : null;
}

/** Every match of a symbol or a name, best first. It runs in memory. */
export async function searchInstruments(ctx: Ctx, typed: string): Promise<ListedInstrument[]> {
  const words = wordsOf(typed);
  const [firstWord] = words;
  if (!firstWord) return [];
  const query = {
    symbol: typed.toUpperCase(),
    code: words.join(''),
    phrase: spaced(typed),
    words: words.map((word) => ` ${word}`),
  };
  const ranks = Array.from({ length: WORST_RANK + 1 }, (): ListedInstrument[] => []);
  for (const entry of indexOf(await readInstruments(ctx))) {
    // Every match holds the first word, and this one test is far cheaper than ranking.
    const rank = entry.words.includes(firstWord) ? rankOf(entry, query) : null;
    if (rank !== null) ranks[rank]?.push(entry.instrument);
  }
  return ranks.reduce((best, next) => best.concat(next));
}
