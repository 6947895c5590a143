import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { cash, dec } from '@wealth/domain/money';
import { expect, test } from 'vitest';
import { readStatement } from '../../src/services/statements/readers';
import { isMoneyIn } from '../../src/services/statements/readers/statement';

const folder = join(process.env.SAMPLES_DIR, 'statements');

/** For each file: the count and sum of its credits by currency, and how many entries it has. */
const EXPECTED = {
  'ocbc-2018.csv': [{}, 8],
  'posb-dbs-one-row.csv': [{}, 1],
  'hsbc-hk.csv': [{ HKD: [3, '13005.45'], CNY: [1, '12500.00'] }, 10],
  'camt053-v02-goldman-us.xml': [{ USD: [7, '70.00'] }, 15],
  'camt053-v02-nordea.xml': [{ EUR: [2, '10100.50'] }, 6],
  'camt053-v02-multi-statement.xml': [{ EUR: [1, '8.85'] }, 2],
  'camt053-v08-genkgo.xml': [{ EUR: [1, '8.85'] }, 1],
  'mt940-mbank.sta': [{ PLN: [3, '0.03'] }, 3],
  'mt940-sepa-multi.sta': [{ EUR: [41, '5188474.94'] }, 97],
};

test.each(readdirSync(folder))('%s gives its listed credits', (name) => {
  const { entries } = readStatement(readFileSync(join(folder, name)));
  const credits = {};
  for (const entry of entries.filter((each) => isMoneyIn(each) && !each.isReversal)) {
    const [count, total] = credits[entry.currency] ?? [0, 0];
    credits[entry.currency] = [count + 1, cash(dec(total).plus(entry.amount))];
  }
  expect([credits, entries.length]).toEqual(EXPECTED[name]);
});
