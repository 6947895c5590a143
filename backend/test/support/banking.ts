import { investor } from './people';
import { openPortfolio } from './portfolios';

/** An investor with a portfolio that stays in cash while no close is fed, and short ways to move its money. */
export async function saver(server, { region = 'SG', currency = 'SGD' } = {}) {
  const who = await investor(server, { region });
  const { target, deposit, withdraw } = await openPortfolio(server, who, { currency });
  return {
    ...who,
    target,
    withdraw,
    fund: deposit,
    announce: (amount) => who.call('createDeposit', { ...target, amount }),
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
