import type { Command } from 'commander';
import { BRAND } from '@wealth/domain/brand';
import { readConfig } from '../config/config';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('Serve the app, the staff console and the API')
    .action(async () => {
      const config = readConfig();
      const { startServer } = await import('../startup/server');
      const { url, ctx, features, stop } = await startServer(config);
      for (const signal of ['SIGINT', 'SIGTERM'])
        process.once(signal, () => void stop().then(() => process.exit(0)));

      const notes = await Promise.all(features.map((feature) => feature.announce?.(ctx) ?? []));
      const addresses = [
        `App      ${url}`,
        `Console  ${url}/console`,
        `API      ${url}/api/openapi.json`,
      ];
      console.log(
        [`\n${BRAND.name} (${config.MODE}) is ready.\n`, ...addresses, '', ...notes.flat()].join(
          '\n',
        ),
      );
    });
}
