import { afterAll, beforeAll, expect, it } from 'vitest';
import { fund, settlePayments, withdraw } from './support/funding';
import { investor, staff } from './support/people';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const YEAR = { kind: 'guaranteed', currency: 'SGD', termMonths: 12, amount: '10000' };

async function open(owner, request) {
  const { id, currency } = await owner.call('createCashAccount', request);
  return {
    target: { targetType: 'cash', targetId: id, currency },
    read: () => owner.call('getCashAccount', { id }),
  };
}

it('an unfunded Guaranteed lapses after 5 business days, and takes no late money', async () => {
  await server.moveTo('2027-03-01T02:00:00Z');
  const owner = await investor(server);
  const { target, read } = await open(owner, YEAR);
  const { id, reference } = await owner.call('createDeposit', { ...target, amount: '10000' });
  await server.moveTo('2027-03-08T15:59:00Z');
  expect((await read()).status).toBe('pending');
  await server.moveTo('2027-03-08T16:00:00Z');
  expect((await read()).status).toBe('closed');
  expect((await owner.call('getTransaction', { id })).status).toBe('cancelled');
  await expect(
    server.anyone.call('sendSandboxTransfer', { reference, amount: '10000', currency: 'SGD' }),
  ).rejects.toThrow(/closed/);
});

it("Flexi accrues three times over Sydney's clock change, and pays monthly and on a full withdrawal", async () => {
  await server.moveTo('2027-04-02T13:30:00Z');
  const owner = await investor(server, { region: 'AU' });
  const { target, read } = await open(owner, { kind: 'flexi', currency: 'AUD' });
  await fund(server, owner, { ...target, amount: '14600' });
  await server.moveTo('2027-04-05T13:59:00Z');
  expect((await read()).accruedInterest).toBe('2.00');
  await server.moveTo('2027-04-05T14:00:00Z');
  expect((await read()).accruedInterest).toBe('3.00');
  await server.moveTo('2027-05-02T02:00:00Z');
  expect(await read()).toMatchObject({ balance: '14628.00', accruedInterest: '1.00' });
  expect((await withdraw(owner, { ...target, all: true })).amount).toBe('14629.00');
  await settlePayments(server);
  expect(await read()).toMatchObject({ balance: '0.00', accruedInterest: '0.00' });
});

it('10,000 at 300 bps pays 10,300.00 and not a day earlier, though the rate changes', async () => {
  await server.moveTo('2027-05-03T02:00:00Z');
  const owner = await investor(server);
  const { target, read } = await open(owner, YEAR);
  const operator = await staff(server);
  const rate = { currency: 'SGD', termMonths: 12, ratePct: '1.5' };
  await expect(operator.call('setCashRate', { ...rate, validFrom: '2027-05-02' })).rejects.toThrow(
    /or later/,
  );
  await operator.call('setCashRate', { ...rate, validFrom: '2027-05-03' });
  expect((await owner.call('createCashAccount', YEAR)).projectedValue).toBe('10150.00');

  await server.moveTo('2027-05-04T02:00:00Z');
  await fund(server, owner, { ...target, amount: '10000' });
  await server.moveTo('2028-05-03T15:59:00Z');
  expect(await read()).toMatchObject({ balance: '10000.00', maturityDate: '2028-05-04' });
  await expect(withdraw(owner, { ...target, all: true })).rejects.toThrow(/locked until/);
  await server.moveTo('2028-05-03T16:00:00Z');
  expect((await withdraw(owner, { ...target, all: true })).amount).toBe('10300.00');
  await settlePayments(server);
  expect((await read()).status).toBe('closed');
});
