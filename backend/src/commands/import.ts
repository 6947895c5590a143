import { readFile, stat } from 'node:fs/promises';
import { Option, type Command } from 'commander';
import type { FeedReceipt } from '@wealth/domain/api/feed';
import { formatNumber } from '@wealth/domain/format';
import { MARKET_CODES, type Market } from '@wealth/domain/market/markets';
import { readConfig } from '../config/config';
import { badFile } from '../files/text';
import type { ImportKind } from '../services/market/imports/importFile';

interface Flags {
  symbol?: string;
  market?: Market;
  dates?: keyof typeof DATE_ORDERS;
}

const DATE_ORDERS = { 'day-first': 'dayFirst', 'month-first': 'monthFirst' } as const;
const MAX_FILE_MB = 200;
const REASONS_SHOWN = 10;

function report(kind: ImportKind, { accepted, held, skipped }: FeedReceipt): string {
  const unshown = skipped.slice(REASONS_SHOWN).reduce((total, { count }) => total + count, 0);
  return [
    `Loaded ${formatNumber(accepted)} ${kind}.`,
    ...skipped
      .slice(0, REASONS_SHOWN)
      .map(({ reason, count }) => `Skipped ${formatNumber(count)}: ${reason}`),
    ...(unshown ? [`Skipped ${formatNumber(unshown)} for other reasons.`] : []),
    ...(held
      ? [
          `Held ${formatNumber(held)}: a jump with no split on record. Import the split, or decide under Held closes in the console.`,
        ]
      : []),
  ].join('\n');
}

async function run(kind: ImportKind, path: string, { dates, ...flags }: Flags): Promise<void> {
  if ((await stat(path)).size > MAX_FILE_MB * 2 ** 20) {
    throw badFile(`This file is over the limit of ${MAX_FILE_MB} MB. Split it.`);
  }
  const file = { name: path, bytes: await readFile(path) };
  const { withContext } = await import('../startup/openContext');
  const { saveBundledInstruments } = await import('../services/market/instruments');
  const { importFile } = await import('../services/market/imports/importFile');
  console.error(`Reading ${path}`);
  const receipt = await withContext(readConfig(), async (ctx) => {
    await saveBundledInstruments(ctx);
    return importFile(ctx, kind, file, {
      ...flags,
      dateOrder: dates && DATE_ORDERS[dates],
      onProgress: (done, total) => console.error(`${formatNumber(done)} of ${formatNumber(total)}`),
    });
  });
  console.log(report(kind, receipt));
}

export function addImportCommands(program: Command): void {
  const parent = program
    .command('import')
    .description('Load market data from a CSV file; safe to repeat');
  const command = (kind: ImportKind, description: string) =>
    parent
      .command(`${kind} <file>`)
      .description(description)
      .action((path: string, flags: Flags) => run(kind, path, flags));
  const dates = new Option('--dates <order>', 'for dates like 01/02/2027').choices(
    Object.keys(DATE_ORDERS),
  );

  command('instruments', "An exchange's listing").addOption(
    new Option('--market <market>', 'for a file that does not show it').choices(MARKET_CODES),
  );
  command('closes', 'Unadjusted closing prices')
    .option('--symbol <symbol>', 'for a file that has no symbol column and is not named after it')
    .addOption(dates);
  command('rates', 'Exchange rates per US dollar').addOption(dates);
  command('actions', 'Dividends and splits').addOption(dates);
}
