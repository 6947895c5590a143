#!/usr/bin/env node
import { Command } from 'commander';
import { BRAND } from '@wealth/domain/brand';
import { Refusal } from '@wealth/domain/refusal';
import { addDatabaseCommands } from './commands/database';
import { addImportCommands } from './commands/import';
import { addServeCommand } from './commands/serve';
import { addStaffCommands } from './commands/staff';
import { addStatementCommands } from './commands/statement';
import { OperatorError } from './config/config';

// Commands import their work when they run, so that each starts quickly.
const program = new Command('wealth').description(
  `${BRAND.name}: the server and the operator's commands`,
);
for (const add of [
  addServeCommand,
  addDatabaseCommands,
  addImportCommands,
  addStatementCommands,
  addStaffCommands,
]) {
  add(program);
}

await program.parseAsync().catch((error: unknown) => {
  const isSystemError = error instanceof Error && 'syscall' in error;
  console.error(
    error instanceof OperatorError || error instanceof Refusal || isSystemError
      ? error.message
      : error,
  );
  process.exitCode = 1;
});
