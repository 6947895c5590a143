import { symbolInput } from '@wealth/domain/api/fields';
import {
  MARKET_CODES,
  MARKETS,
  type InstrumentKind,
  type Market,
} from '@wealth/domain/market/markets';
import { readTable, type Row, type Table } from '../../../files/table';
import { badFile, quoted } from '../../../files/text';
import { FileItems, SYMBOL_NAMES } from './fileItems';

export interface Listing {
  code: string;
  market: Market;
  name: string;
  kind: InstrumentKind;
  sector: string | null;
}

const COLUMNS = {
  code: SYMBOL_NAMES,
  name: ['name', 'security name', 'company name', 'trading name', 'description'],
  market: ['market'],
  currency: ['currency', 'ccy'],
  kind: ['kind', 'type'],
  isEtf: ['ETF'],
  sector: ['sector', 'industry'],
  isTest: ['test issue'],
  isDelisted: ['delisted', 'delisted flag'],
};
type Column = keyof typeof COLUMNS;

const MAX_NAME_LENGTH = 160;
const MAX_CODE_LENGTH = 13;
const YES = /^(y|yes|true|1)$/i;
/** What US listings add to the name of an ordinary share. */
const PLAIN_SHARES = /(?: -)? (?:New )?(?:Common Stock|Common Shares|Ordinary Shares)$/i;

/** US symbol directories mark test issues; other files go by their usual currency. */
function marketOf(table: Table<Column>): Market | undefined {
  if (table.has('isTest')) return 'US';
  const currencies = table.column('currency').map((currency) => currency.toUpperCase());
  return MARKET_CODES.find(
    (market) =>
      currencies.filter((each) => each === MARKETS[market].currency).length * 2 > currencies.length,
  );
}

function kindOf(cell: (column: Column) => string): InstrumentKind {
  if (YES.test(cell('isEtf')) || /^etf$/i.test(cell('kind'))) return 'etf';
  return /\breits?\b/i.test(`${cell('kind')} ${cell('sector')} ${cell('name')}`) ? 'reit' : 'stock';
}

/** An exchange's list of symbols. Footers, test issues and delisted rows are left out. */
export function readListingFile(
  bytes: Uint8Array,
  options: { market?: Market },
): FileItems<Listing> {
  const optional = (Object.keys(COLUMNS) as Column[]).filter(
    (key) => key !== 'code' && key !== 'name',
  );
  const table = readTable(bytes, COLUMNS, { optional });
  const usualMarket = options.market ?? marketOf(table);

  function listingOf(row: Row): Listing | string {
    const cell = (column: Column) => table.cell(row, column);
    const code = symbolInput.safeParse(cell('code')).data;
    if (!code || code.length > MAX_CODE_LENGTH) return `${quoted(cell('code'))} is not a symbol.`;
    if (!cell('name')) return 'No name in the row.';
    if (YES.test(cell('isTest'))) return 'A test issue.';
    if (YES.test(cell('isDelisted'))) return 'Delisted.';
    const market =
      MARKET_CODES.find((each) => each === cell('market').toUpperCase()) ?? usualMarket;
    if (!market)
      throw badFile('This file does not show its market. Give --market SG or --market US.');
    const { currency } = MARKETS[market];
    if ((cell('currency').toUpperCase() || currency) !== currency)
      return `Not priced in ${currency}.`;
    const name = [...cell('name').replace(PLAIN_SHARES, '')].slice(0, MAX_NAME_LENGTH).join('');
    return { code, market, name, kind: kindOf(cell), sector: cell('sector') || null };
  }

  const file = new FileItems<Listing>(({ code, market }) => `${market} symbol ${code}`);
  for (const row of table.rows) {
    const listing = listingOf(row);
    if (typeof listing === 'string') file.skip(listing);
    else file.add(listing, row.line);
  }
  return file;
}
