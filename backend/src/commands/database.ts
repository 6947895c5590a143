import type { Command } from 'commander';
import { readConfig } from '../config/config';

export function addDatabaseCommands(program: Command): void {
  program
    .command('audit')
    .description('Rebuild balances from the journal; exit 1 on any difference')
    .action(async () => {
      const { withContext } = await import('../startup/openContext');
      const { auditLedger } = await import('../services/ledger/audit');
      const { entries, differences } = await withContext(readConfig(), auditLedger);
      console.log(
        [...differences, `${entries} journal entries, ${differences.length} differences.`].join(
          '\n',
        ),
      );
      if (differences.length > 0) process.exitCode = 1;
    });

  program
    .command('migrate')
    .description('Bring the database up to date, which `serve` also does')
    .action(async () => {
      const { withContext } = await import('../startup/openContext');
      await withContext(readConfig(), async () => console.log('The database is up to date.'));
    });
}
