import { parse } from 'node:path';
import type { FeedReceipt } from '@wealth/domain/api/feed';
import type { Market } from '@wealth/domain/market/markets';
import { Refusal } from '@wealth/domain/refusal';
import { badFile } from '../../../files/text';
import type { Ctx } from '../../../runtime/context';
import { feedActions } from '../feed/actions';
import { feedCloses } from '../feed/closes';
import { feedRates } from '../feed/rates';
import { readInstruments } from '../instruments';
import type { FileItems, ReadOptions } from './fileItems';
import { importListings } from './importListings';
import { readListingFile } from './listingFile';
import { readActionsFile, readClosesFile, readRatesFile } from './priceFiles';

export type ImportKind = 'instruments' | 'closes' | 'rates' | 'actions';

export interface ImportOptions extends ReadOptions {
  symbol?: string;
  market?: Market;
  onProgress?(done: number, total: number): void;
}

const BATCH_SIZE = 20_000;

async function load<Item extends object>(
  ctx: Ctx,
  file: FileItems<Item>,
  feed: (ctx: Ctx, items: Item[]) => Promise<FeedReceipt>,
  { onProgress, order }: ImportOptions & { order?: (a: Item, b: Item) => number },
): Promise<FeedReceipt> {
  const items = order ? file.items.sort(order) : file.items;
  let [accepted, held] = [0, 0];
  onProgress?.(0, items.length);
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    const receipt = await feed(ctx, batch).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      return { accepted: 0, held: 0, skipped: [{ reason: error.message, count: batch.length }] };
    });
    accepted += receipt.accepted;
    held += receipt.held;
    for (const { reason, count } of receipt.skipped) file.skip(reason, count);
    onProgress?.(start + batch.length, items.length);
  }
  const skipped = [...file.skipped].map(([reason, count]) => ({ reason, count }));
  if (accepted > 0) return { accepted, held, skipped };
  throw badFile(`Nothing was loaded. ${skipped.at(-1)?.reason ?? 'The file has only a header.'}`);
}

/** Vendors name a file of one instrument after it: "SPY.csv", "BRK.B (1).csv". */
async function symbolInName(ctx: Ctx, fileName: string): Promise<string | undefined> {
  const symbol = parse(fileName)
    .name.replace(/ ?\(\d+\)$/, '')
    .toUpperCase();
  return (await readInstruments(ctx)).get(symbol)?.symbol;
}

/** The whole file is read and checked before any of it is stored. */
export async function importFile(
  ctx: Ctx,
  kind: ImportKind,
  { name, bytes }: { name: string; bytes: Uint8Array },
  options: ImportOptions = {},
): Promise<FeedReceipt> {
  switch (kind) {
    case 'instruments':
      return load(ctx, readListingFile(bytes, options), importListings, options);
    case 'rates':
      return load(ctx, readRatesFile(bytes, options), feedRates, options);
    case 'actions':
      return load(ctx, readActionsFile(bytes, options), feedActions, options);
    case 'closes': {
      const symbol = options.symbol ?? (await symbolInName(ctx, name));
      // Oldest first, so that each batch is screened against the one before it.
      return load(ctx, readClosesFile(bytes, { ...options, symbol }), feedCloses, {
        ...options,
        order: (a, b) => Number(a.date > b.date) - Number(a.date < b.date),
      });
    }
  }
}
