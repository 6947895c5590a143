import { readFile, stat } from 'node:fs/promises';
import { InvalidArgumentError, type Command } from 'commander';
import { MAX_STATEMENT_BYTES } from '@wealth/domain/banking/limits';
import { badFile } from '../files/text';

function currencyCode(typed: string): string {
  if (!/^[a-z]{3}$/i.test(typed)) throw new InvalidArgumentError('Give a code such as SGD.');
  return typed.toUpperCase();
}

async function printCredits(path: string, options: { json?: true; currency?: string }) {
  if ((await stat(path)).size > MAX_STATEMENT_BYTES) {
    throw badFile('This file is over the limit of 50 MB. Export a shorter period.');
  }
  const { currencyOf, readStatement } = await import('../services/statements/readers');
  const { isMoneyIn } = await import('../services/statements/readers/statement');
  const { entries } = readStatement(await readFile(path), { currency: options.currency });
  const credits = entries
    .filter((entry) => isMoneyIn(entry) && !entry.isReversal)
    .map((entry) => ({
      date: entry.date,
      amount: entry.amount,
      currency: currencyOf(entry, 'Give it with --currency, such as --currency SGD.'),
      text: entry.text,
    }));

  if (options.json) return console.log(JSON.stringify({ credits }));
  const lines = credits.map(
    ({ date, amount, currency, text }) => `${date}  ${currency} ${amount.padStart(12)}  ${text}`,
  );
  console.log([...lines, `Credits: ${credits.length} of ${entries.length} entries`].join('\n'));
}

export function addStatementCommands(program: Command): void {
  program
    .command('statement')
    .description('work with bank statements')
    .command('read <file>')
    .description("print the credits in a camt.053, an MT940 or a bank's CSV, and change nothing")
    .option('--json', 'print {credits: [{date, amount, currency, text}]}')
    .option('--currency <code>', 'for a file that names none', currencyCode)
    .action(printCredits);
}
