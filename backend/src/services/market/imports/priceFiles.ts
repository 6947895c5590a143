import {
  fedAction,
  fedClose,
  fedRate,
  type FedAction,
  type FedClose,
  type FedRate,
} from '@wealth/domain/api/feed';
import { isCurrency } from '@wealth/domain/money';
import { dayReader } from '../../../files/dates';
import { numberReader } from '../../../files/numbers';
import { readTable, type Row, type Table } from '../../../files/table';
import { badFile, quoted } from '../../../files/text';
import { FileItems, isBlank, PRICE_PLACES, SYMBOL_NAMES, type ReadOptions } from './fileItems';

const DATE_NAMES = ['date', 'trade date', 'day', 'timestamp', 'time period'];
const QUOTED_CURRENCIES = ['SGD', 'HKD', 'AUD'] as const;
const ACTION_KINDS: [RegExp, FedAction['kind']][] = [
  [/^(cash )?(div|dividends?|distribution)$/i, 'dividend'],
  [/^(stock |reverse )?splits?$/i, 'split'],
];
/** "4:1", "4-for-1" or "1/10": new units to old. */
const SPLIT_RATIO = /^(\d+(?:\.\d+)?) ?(?::|\/|-? ?for ?-?) ?(\d+(?:\.\d+)?)$/i;

function numbersIn<Key extends string>(table: Table<Key>, key: Key): (row: Row) => string {
  const read = numberReader(table.column(key), PRICE_PLACES);
  return (row) => read(table.cell(row, key), row.line).toFixed();
}

function daysIn<Key extends string>(table: Table<Key>, keys: Key[], { dateOrder }: ReadOptions) {
  const read = dayReader(
    keys.flatMap((key) => table.column(key)),
    dateOrder,
  );
  return (row: Row, key: Key) => read(table.cell(row, key), row.line);
}

/** The adjusted close is never read, since dividends and splits are loaded as actions. */
export function readClosesFile(
  bytes: Uint8Array,
  options: ReadOptions & { symbol?: string },
): FileItems<FedClose> {
  const table = readTable(
    bytes,
    {
      symbol: SYMBOL_NAMES,
      date: DATE_NAMES,
      close: ['close', 'closing price', 'close price', 'close/last', 'last', 'price'],
    },
    { optional: ['symbol'] },
  );
  if (!table.has('symbol') && !options.symbol) {
    throw badFile('This file names no symbol. Give it with --symbol.');
  }
  const [dayOf, closeOf] = [daysIn(table, ['date'], options), numbersIn(table, 'close')];
  const file = new FileItems<FedClose>(({ symbol, date }) => `The ${symbol} close of ${date}`);
  for (const row of table.rows) {
    if (isBlank(table.cell(row, 'close'))) {
      file.skip('No close in the row.');
      continue;
    }
    const symbol = table.has('symbol') ? table.cell(row, 'symbol') : options.symbol;
    file.addChecked(fedClose, { symbol, date: dayOf(row, 'date'), close: closeOf(row) }, row.line);
  }
  return file;
}

/** One row for each currency and day, or one column for each currency. */
export function readRatesFile(bytes: Uint8Array, options: ReadOptions): FileItems<FedRate> {
  // A bare "SGD" column is not taken, as it could be per euro or the other way up.
  const namesOf = (currency: string) => [`${currency} per USD`, `USD/${currency}`];
  const table = readTable(
    bytes,
    {
      date: DATE_NAMES,
      currency: ['currency', 'ccy'],
      perUsd: ['per USD', 'rate'],
      SGD: namesOf('SGD'),
      HKD: namesOf('HKD'),
      AUD: namesOf('AUD'),
    },
    { optional: ['currency', 'perUsd', ...QUOTED_CURRENCIES] },
  );
  const isLong = table.has('currency') && table.has('perUsd');
  const columns = isLong
    ? (['perUsd'] as const)
    : QUOTED_CURRENCIES.filter((key) => table.has(key));
  if (columns.length === 0) {
    throw badFile('Name the columns "currency" and "per USD", or each one like "SGD per USD".');
  }

  const dayOf = daysIn(table, ['date'], options);
  const file = new FileItems<FedRate>(({ currency, date }) => `The ${currency} rate of ${date}`);
  for (const column of columns) {
    const rateOf = numbersIn(table, column);
    for (const row of table.rows) {
      const currency = isLong ? table.cell(row, 'currency').toUpperCase() : column;
      if (isBlank(table.cell(row, column))) file.skip('No rate for the day.');
      else if (!isCurrency(currency)) file.skip(`${quoted(currency)} is not a currency in use.`);
      else
        file.addChecked(
          fedRate,
          { currency, date: dayOf(row, 'date'), perUsd: rateOf(row) },
          row.line,
        );
    }
  }
  return file;
}

export function readActionsFile(bytes: Uint8Array, options: ReadOptions): FileItems<FedAction> {
  const table = readTable(
    bytes,
    {
      symbol: SYMBOL_NAMES,
      exDate: ['ex date', 'ex-dividend date', 'date'],
      payDate: ['pay date', 'payment date', 'payable date'],
      kind: ['kind', 'type', 'action'],
      value: ['value', 'amount'],
    },
    { optional: ['payDate'] },
  );
  const [dayOf, valueOf] = [
    daysIn(table, ['exDate', 'payDate'], options),
    numbersIn(table, 'value'),
  ];
  const file = new FileItems<FedAction>(
    ({ symbol, kind, exDate }) => `The ${symbol} ${kind} of ${exDate}`,
  );
  for (const row of table.rows) {
    const named = table.cell(row, 'kind');
    const [, kind] = ACTION_KINDS.find(([pattern]) => pattern.test(named)) ?? [];
    if (!kind) throw badFile(`${quoted(named)} is neither "dividend" nor "split".`, row.line);
    const [, newUnits, oldUnits] =
      (kind === 'split' && SPLIT_RATIO.exec(table.cell(row, 'value'))) || [];
    const action = {
      symbol: table.cell(row, 'symbol'),
      kind,
      exDate: dayOf(row, 'exDate'),
      payDate: isBlank(table.cell(row, 'payDate')) ? null : dayOf(row, 'payDate'),
      value: newUnits ? Number(newUnits) / Number(oldUnits) : valueOf(row),
    };
    file.addChecked(fedAction, action, row.line);
  }
  return file;
}
