import { Option, type Command } from 'commander';
import { emailInput, setupKeyOf } from '@wealth/domain/identity/credentials';
import { Refusal } from '@wealth/domain/refusal';
import { REGION_CODES, type Region } from '@wealth/domain/regions';
import { OperatorError, readConfig } from '../config/config';
import type { Ctx } from '../runtime/context';

type StaffService = typeof import('../services/identity/staff');

/** Runs the work on the database and prints the lines that it gives. */
async function run(work: (ctx: Ctx, service: StaffService) => Promise<string[]>): Promise<void> {
  const { withContext } = await import('../startup/openContext');
  const service = await import('../services/identity/staff');
  const lines = await withContext(readConfig(), (ctx) => work(ctx, service)).catch(
    (error: unknown) => {
      throw error instanceof Refusal ? new OperatorError(error.message) : error;
    },
  );
  console.log(lines.join('\n'));
}

function readEmail(typed: string): string {
  const { data } = emailInput.safeParse(typed);
  if (!data) throw new OperatorError(`"${typed}" is not an email address.`);
  return data;
}

export function addStaffCommands(program: Command): void {
  const staff = program.command('staff').description('Add, list and remove staff logins');

  staff
    .command('add <email>')
    .description('Make a login, and print its password and authenticator key once')
    .addOption(
      new Option('--region <region>', 'the region that they choose in the app')
        .choices(REGION_CODES)
        .default('SG'),
    )
    .action((typed: string, { region }: { region: Region }) =>
      run(async (ctx, { addStaff }) => {
        const login = await addStaff(ctx, { email: readEmail(typed), region });
        return [
          `Added ${login.user.email}. These are shown only now:`,
          `  Password           ${login.password}`,
          `  Authenticator key  ${setupKeyOf(login.otpauthUri)}`,
          `  Authenticator URI  ${login.otpauthUri}`,
          `  Recovery codes     ${login.recoveryCodes.join(' ')}`,
          'They choose their own password with "Forgot password" in the app.',
        ];
      }),
    );

  staff
    .command('list')
    .description('List the staff who can sign in')
    .action(() =>
      run(async (ctx, { listStaff }) => {
        const members = await listStaff(ctx);
        if (members.length === 0)
          return ['There are no staff. Add one with: wealth staff add EMAIL'];
        return members.map(
          ({ email, region, isDemo }) => `${email}  ${region}${isDemo ? '  demo' : ''}`,
        );
      }),
    );

  staff
    .command('remove <email>')
    .description('End their sessions and their login; the audit log keeps what they did')
    .action((typed: string) =>
      run(async (ctx, { removeStaff }) => {
        await removeStaff(ctx, readEmail(typed));
        return [`Removed ${typed}.`];
      }),
    );
}
