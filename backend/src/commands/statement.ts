import type { Command } from 'commander';

export function addStatementCommands(program: Command): void {
  program.command('statement');
}
