import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addMonths, instantOf } from '@wealth/domain/days';
import { regionDay } from '@wealth/domain/regions';
import { settlePayments, withdraw } from './support/funding';
import { idPhoto } from './support/idPhoto';
import { feedRates } from './support/market';
import { investor, staff } from './support/people';
import { HALVES, openPortfolio, strikeCloses } from './support/portfolios';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await feedRates(server, '2027-01-05', { SGD: '1.35' });
});
afterAll(() => server.stop());

const openGoal = async (person, name = 'First home') =>
  (await openPortfolio(server, person, { ...HALVES, name })).target;

const announce = (person, target) => person.call('createDeposit', { ...target, amount: '250' });
const transfer = ({ reference }) =>
  server.anyone.call('sendSandboxTransfer', { reference, amount: '250', currency: 'USD' });

/** The tables that hold the text in any column, also inside JSON or unencrypted bytes. */
async function tablesHolding(text) {
  const { db } = server.ctx;
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    db,
  );
  const found = [];
  for (const { tablename } of rows) {
    const hit = await sql`
      select 1 from ${sql.table(tablename)} as each_row
      where strpos(lower(each_row::text), ${text.toLowerCase()}) > 0
        or strpos(each_row::text, ${Buffer.from(text).toString('hex')}) > 0
      limit 1`.execute(db);
    if (hit.rows.length > 0) found.push(tablename);
  }
  return found;
}

it('refuses deletion and a change of region by naming each account that holds or awaits funds', async () => {
  const person = await investor(server);
  await transfer(await announce(person, await openGoal(person, 'First home')));
  await announce(person, await openGoal(person, 'School fees'));
  await openGoal(person, 'Never funded');

  for (const refusal of [
    await person.refusal('requestDeletion'),
    await person.refusal('changeRegion', { region: 'AU' }),
  ]) {
    expect(refusal.status).toBe(422);
    expect(refusal.message).toMatch(
      /First home still holds funds; .*School fees has a deposit under way/,
    );
    expect(refusal.message).not.toContain('Never funded');
  }
  expect(await person.call('getMe')).toMatchObject({ deletionRequestedAt: null, region: 'SG' });
});

it('accepts deletion once the last withdrawal is paid, stops money moving, and can be cancelled', async () => {
  const person = await investor(server);
  const target = await openGoal(person);
  await transfer(await announce(person, target));
  await strikeCloses(server);
  await withdraw(person, { ...target, all: true });
  await strikeCloses(server);
  expect((await person.refusal('requestDeletion')).message).toContain('withdrawal under way');
  await settlePayments(server);

  expect((await person.call('requestDeletion')).deletionRequestedAt).toBe(server.now());
  expect(await person.refusal('createDeposit', { ...target, amount: '5' })).toMatchObject({
    status: 403,
  });
  expect((await person.call('cancelDeletion')).deletionRequestedAt).toBeNull();
  await announce(person, target);
});

it('asks for a new identity check and new bank accounts in a new region', async () => {
  const person = await investor(server);
  expect(await person.call('changeRegion', { region: 'HK' })).toMatchObject({
    region: 'HK',
    kycStatus: 'none',
    displayCurrency: 'HKD',
  });
  expect((await person.call('listBankAccounts')).items).toEqual([]);

  const waiting = await investor(server, { kycStatus: 'kyc_pending' });
  await waiting.call('changeRegion', { region: 'AU' });
  expect(await waiting.refusal('approveMyIdentity')).toMatchObject({ code: 'nothing_to_approve' });
});

it('takes an approval key only from the device that unlocked it, and only until it is revoked', async () => {
  const person = await investor(server);
  const account = {
    bankCode: '7171',
    accountNumber: '0011223344',
    secondFactor: person.secondFactor,
  };
  const { challengeId } = await server.anyone.call('signIn', {
    ...person,
    deviceToken: null,
    region: 'SG',
  });
  const { token } = await server.anyone.call('verifyCode', { challengeId, code: person.code() });
  const refused = { status: 422, code: 'wrong_approval_key' };

  expect(
    await server.as({ authorization: `Bearer ${token}` }).refusal('addBankAccount', account),
  ).toMatchObject(refused);
  await person.call('addBankAccount', account);
  await person.call('removeApprovalKey');
  expect(await person.refusal('addBankAccount', account)).toMatchObject(refused);
});

it('purges a user from the whole database after five years, unless money came or they stayed', async () => {
  const person = await investor(server, { kycStatus: 'none' });
  await person.call('submitKyc', {
    legalName: 'Quillon Zarathest',
    dob: '1961-07-23',
    nationality: 'SG',
    residentialCountry: 'SG',
    idType: 'passport',
    idNumber: 'K7654321Q',
    riskAnswers: [3, 3, 3, 3, 3, 3, 3, 3],
    file: { name: 'id.jpg', bytes: await idPhoto() },
  });
  await person.call('approveMyIdentity');
  const bank = await person.call('addBankAccount', {
    bankCode: '7171',
    accountNumber: '9081726354',
    secondFactor: person.secondFactor,
  });
  await settlePayments(server);
  await person.call('verifyBankAccount', { id: bank.id, code: bank.sandboxCode });
  const target = await openGoal(person, 'Zarathest villa');
  await transfer(await announce(person, target));
  await strikeCloses(server);
  await withdraw({ ...person, bankAccountId: bank.id }, { ...target, all: true });
  await strikeCloses(server);
  await settlePayments(server);
  const { id } = await person.call('contactSupport', {
    subject: 'Leaving',
    message: 'Regards, Zarathest',
  });
  await (await staff(server)).call('answerSupportRequest', { id, answer: 'Farewell, Zarathest' });

  const [stayer, latePayer] = [await investor(server), await investor(server)];
  const late = await announce(latePayer, await openGoal(latePayer));
  await latePayer.call('cancelDeposit', late);
  for (const leaver of [person, stayer, latePayer]) await leaver.call('requestDeletion');
  await stayer.call('cancelDeletion');
  await transfer(late);

  const traces = ['Zarathest', person.email, '1961-07-23'];
  const { purgeOn } = await person.call('getLeaving');
  expect(purgeOn).toBe(addMonths(regionDay(server.now(), 'SG'), 60));
  const dueAt = instantOf(purgeOn, 'Asia/Singapore');
  await server.moveTo(dueAt.getTime() - 60_000);
  for (const trace of traces) expect(await tablesHolding(trace)).not.toEqual([]);

  await server.moveTo(dueAt);
  for (const trace of traces) expect(await tablesHolding(trace), trace).toEqual([]);
  const left = (table) =>
    server.ctx.db.selectFrom(table).selectAll().where('userId', '=', person.user.id).execute();
  // Encrypted values escape a search, so their rows are checked directly.
  for (const table of ['kycRecords', 'credentials', 'queuedMail'])
    expect(await left(table)).toEqual([]);
  for (const account of await left('bankAccounts')) {
    expect(account.sealedNumber).toBeNull();
    expect(account.accountLast4).not.toBe('6354');
  }
  expect(await person.refusal('getMe')).toMatchObject({ status: 401 });
  for (const kept of [stayer, latePayer]) expect((await kept.call('getMe')).email).toBe(kept.email);
});
