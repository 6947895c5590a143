import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { createDemoInvestor, addDemoStaff, describeDemoStaff } from '../src/sandbox/demo/identity';
import { addStaff, listStaff, removeStaff } from '../src/services/identity/staff';
import { investor, staff } from './support/people';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

it('lets staff in the phone app read the queue, but neither decide nor see a photo', async () => {
  await investor(server, { kycStatus: 'kyc_pending' });
  const onPhone = await staff(server, { from: 'app' });
  const [{ id }] = (await onPhone.call('listKycChecks')).items;
  for (const name of ['approveKyc', 'getKycPhoto']) {
    expect(await onPhone.refusal(name, { id })).toMatchObject({
      status: 403,
      code: 'console_only',
    });
  }
});

it('keeps investors out of the console, and its challenges and tokens out of the app', async () => {
  const [person, member] = [await investor(server), await staff(server)];
  expect(await server.anyone.refusal('consoleSignIn', person)).toMatchObject({ status: 403 });

  const { challengeId } = await server.anyone.call('signIn', {
    ...person,
    deviceToken: null,
    region: 'SG',
  });
  const answer = { challengeId, code: person.code() };
  expect(await server.anyone.refusal('consoleVerifyCode', answer)).toMatchObject({
    code: 'challenge_expired',
  });

  const asBearer = server.as({ authorization: `Bearer ${member.headers.cookie.split('=')[1]}` });
  expect(await asBearer.refusal('getConsoleUser')).toMatchObject({ status: 401 });
});

it("gives the console a strict cookie that counts only on the console's own requests", async () => {
  const member = await staff(server);
  const { challengeId } = await server.anyone.call('consoleSignIn', {
    email: member.email,
    password: member.password,
  });
  const { headers, body } = await server.anyone.send('consoleVerifyCode', {
    challengeId,
    code: member.code(),
  });
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
  expect(body).not.toHaveProperty('token');

  const change = { usFlatFee: '0.00' };
  const fromElsewhere = [
    { cookie: member.headers.cookie },
    { ...member.headers, 'sec-fetch-site': 'cross-site' },
    { ...member.headers, 'sec-fetch-site': 'same-site' },
  ];
  for (const headers of fromElsewhere) {
    expect(await server.as(headers).refusal('updateSettings', change)).toMatchObject({
      status: 401,
    });
  }
  const preflight = await fetch(`${server.url}/api/staff/settings`, {
    method: 'OPTIONS',
    headers: { origin: 'https://elsewhere.example', 'access-control-request-method': 'PATCH' },
  });
  expect(preflight.headers.get('access-control-allow-origin')).toBeNull();

  await member.call('consoleSignOut');
  expect(await member.refusal('getConsoleUser')).toMatchObject({ status: 401 });
});

it('ends a console session after 30 idle minutes', async () => {
  const member = await staff(server);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 31 * 60_000 });
  expect(await member.refusal('getConsoleUser')).toMatchObject({ status: 401 });
});

it('shuts out removed staff at once, and can add them again under the same record', async () => {
  const member = await staff(server);
  const { email, password } = member;
  await expect(addStaff(server.ctx, { email, region: 'SG' })).rejects.toThrow(
    /already has an account/,
  );
  await removeStaff(server.ctx, email);

  expect(await member.refusal('getConsoleUser')).toMatchObject({ status: 401 });
  expect(await server.anyone.refusal('consoleSignIn', { email, password })).toMatchObject({
    status: 422,
  });
  expect((await listStaff(server.ctx)).map((each) => each.email)).not.toContain(email);
  expect((await addStaff(server.ctx, { email, region: 'AU' })).user).toMatchObject({
    id: member.user.id,
    region: 'AU',
  });

  const person = await investor(server);
  await expect(addStaff(server.ctx, { email: person.email, region: 'SG' })).rejects.toThrow(
    /already has/,
  );
  await expect(removeStaff(server.ctx, person.email)).rejects.toThrow(/not found/);
});

it('shows codes for demo logins and for nobody else', async () => {
  expect(await server.anyone.refusal('signInAsDemo')).toMatchObject({ code: 'no_demo' });
  await addDemoStaff(server.ctx);
  await addDemoStaff(server.ctx);
  const [, ...printed] = await describeDemoStaff(server.ctx);
  expect(printed).toHaveLength(2);
  const [, email, password] = /(\S+) {2}password (\S+)/.exec(printed[0]);
  const { challengeId, demoCode } = await server.anyone.call('consoleSignIn', { email, password });
  expect(
    (await server.anyone.call('consoleVerifyCode', { challengeId, code: demoCode })).role,
  ).toBe('staff');

  const { user } = await createDemoInvestor(server.ctx);
  const session = await server.anyone.call('signInAsDemo');
  expect(session.user.id).toBe(user.id);
  const demo = server.as({ authorization: `Bearer ${session.token}` });
  await demo.call('createApprovalKey', { secondFactor: await demo.call('getDemoCode') });

  const [person, member] = [await investor(server), await staff(server)];
  expect(await person.call('getDemoCode')).toEqual({ code: null });
  const started = await server.anyone.call('consoleSignIn', {
    email: member.email,
    password: member.password,
  });
  expect(Object.keys(started)).toEqual(['challengeId']);
});
