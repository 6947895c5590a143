import { investor } from './people';

/** An investor with a Flexi account, and short ways to move its money. Works on either kind of test server. */
export async function saver(server, { region = 'SG', currency = 'SGD' } = {}) {
  const who = await investor(server, { region });
  const account = await who.call('createCashAccount', { kind: 'flexi', currency });
  const target = { targetType: 'cash', targetId: account.id, currency };
  const announce = (amount) => who.call('createDeposit', { ...target, amount });
  return {
    ...who,
    target,
    announce,
    async fund(amount) {
      const { reference } = await announce(amount);
      await server.anyone.call('sendSandboxTransfer', { reference, amount, currency });
    },
    withdraw: (amount) =>
      who.call('createWithdrawal', {
        ...target,
        amount,
        bankAccountId: who.bankAccountId,
        secondFactor: who.secondFactor,
      }),
    statusOf: async ({ id }) => (await who.call('getTransaction', { id })).status,
    withdrawable: async () =>
      (await who.call('listFundingAccounts')).items[0].balances[0].withdrawable,
  };
}

export function upload(clerk, text, options = {}) {
  const file = { name: 'statement.txt', bytes: text };
  return clerk.call('uploadStatement', { region: 'SG', currency: 'SGD', file, ...options });
}

/** Uploads and imports a statement, and gives it with its first new lines. */
export async function importFile(server, clerk, text, options = {}) {
  const { id } = (await upload(clerk, text, options)).statement;
  await clerk.call('importStatement', { id });
  await server.settle();
  const { items } = await clerk.call('listStatementLines', { statementId: id });
  return { ...(await clerk.call('getStatement', { id })), lines: items };
}
