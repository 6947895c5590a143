/** Announces a deposit, has its transfer arrive, and gives the deposit as it then stands. */
export async function fund(server, owner, { targetType, targetId, amount, currency }) {
  const { id, reference } = await owner.call('createDeposit', {
    targetType,
    targetId,
    amount,
    currency,
  });
  await server.anyone.call('sendSandboxTransfer', { reference, amount, currency });
  return owner.call('getTransaction', { id });
}

/** Withdraws `amount` or `all` to the owner's verified bank account. */
export function withdraw(owner, request) {
  const { bankAccountId, secondFactor } = owner;
  return owner.call('createWithdrawal', { bankAccountId, secondFactor, ...request });
}

export function settlePayments(server, outcome = 'paid') {
  return server.anyone.call('settleSandboxPayments', { outcome });
}
