import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { limitAddress } from '../src/services/identity/rateLimits';
import { authenticator, investor, staff } from './support/people';
import { startTestServer } from './support/server';

const PASSWORD = 'tidal lantern orchard';
const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

/** Moves the real clock, which codes and sessions follow. */
function wait(ms) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms, shouldAdvanceTime: true });
}

const bearer = (token) => server.as({ authorization: `Bearer ${token}` });
const login = ({ email, password, user }, more = {}) => ({
  email,
  password,
  region: user.region,
  deviceName: 'Pixel 9',
  ...more,
});
const challengeFor = async (person) =>
  (await server.anyone.call('signIn', login(person))).challengeId;

async function signInElsewhere(person) {
  const challengeId = await challengeFor(person);
  const reply = await server.anyone.call('verifyCode', { challengeId, code: person.code() });
  return { ...bearer(reply.token), ...reply };
}

async function enterWrongCodes(person, count) {
  const challengeId = await challengeFor(person);
  const refusals = [];
  while (refusals.length < count) {
    refusals.push(
      await server.anyone.refusal('verifyCode', { challengeId, code: person.wrongCode() }),
    );
  }
  return { challengeId, refusals };
}

async function mailTo(email) {
  const clerk = await staff(server);
  const { items } = await clerk.call('listSandboxMail', { limit: 500 });
  return items.filter(({ to }) => to === email);
}

async function resetToken({ email }) {
  await server.anyone.call('requestPasswordReset', { email });
  return /reset-password\?token=(\S+)/.exec((await mailTo(email))[0].text)[1];
}

async function signUp(email = `${randomUUID()}@example.test`) {
  const started = await server.anyone.call('signUp', { email, password: PASSWORD, region: 'HK' });
  const phone = authenticator(started.otpauthUri);
  const answer = { challengeId: started.challengeId, code: phone.code() };
  return { email, password: PASSWORD, started, answer, ...phone };
}

describe('signing up', () => {
  it('creates the account with the first code, which is then spent', async () => {
    const person = await signUp();
    const asSignIn = login({ ...person, user: { region: 'HK' } });
    expect(await server.anyone.refusal('signIn', asSignIn)).toMatchObject({
      code: 'wrong_password',
    });

    const { token, recoveryCodes } = await server.anyone.call('verifyCode', person.answer);
    expect(await bearer(token).call('getMe')).toMatchObject({
      email: person.email,
      role: 'investor',
      kycStatus: 'none',
      displayCurrency: 'HKD',
    });
    expect(new Set(recoveryCodes).size).toBe(8);
    expect(await server.anyone.refusal('verifyCode', person.answer)).toMatchObject({
      code: 'code_spent',
    });
  });

  it.each([
    'short',
    'password1234',
    'Sunshine2027!',
    'aaaaaaaaaaaaaaab',
    'mei.ling.tan@example.test',
  ])('refuses the password %s', async (password) => {
    const details = { email: 'mei.ling.tan@example.test', password, region: 'SG' };
    expect(await server.anyone.refusal('signUp', details)).toMatchObject({
      status: 422,
      field: 'password',
    });
  });

  it('starts alike for a taken address, never enters that account, and tells its owner', async () => {
    const owner = await investor(server);
    const stranger = await signUp(owner.email.toUpperCase());
    expect(Object.keys(stranger.started)).toEqual(['challengeId', 'otpauthUri']);
    expect(await server.anyone.refusal('verifyCode', stranger.answer)).toMatchObject({
      code: 'sign_up_failed',
    });
    expect((await mailTo(owner.email))[0].subject).toBe('You already have an account');
    expect((await signInElsewhere(owner)).user.id).toBe(owner.user.id);
  });
});

describe('signing in', () => {
  it('asks a new device for a code and a known one for none, until it is removed', async () => {
    const person = await investor(server);
    const phone = await signInElsewhere(person);
    const known = login(person, { deviceToken: phone.deviceToken });
    expect(await server.anyone.call('signIn', known)).toHaveProperty('token');

    const { devices } = await person.call('getSecurity');
    const { id } = devices.find(({ name, current }) => name === 'Pixel 9' && !current);
    const other = await investor(server);
    expect(await other.refusal('removeDevice', { id })).toMatchObject({ status: 404 });
    await person.call('removeDevice', { id });
    expect(await phone.refusal('getMe')).toMatchObject({ status: 401 });
    expect(Object.keys(await server.anyone.call('signIn', known))).toEqual(['challengeId']);
  });

  it("does not take one user's device token for another's", async () => {
    const [person, { deviceToken }] = [await investor(server), await investor(server)];
    expect(await server.anyone.call('signIn', login(person, { deviceToken }))).not.toHaveProperty(
      'token',
    );
  });

  it('answers a wrong password and an unknown email alike, and names the region only after a right one', async () => {
    const person = await investor(server, { region: 'AU' });
    const refusal = (more) => server.anyone.refusal('signIn', login(person, more));
    const wrong = await refusal({ password: 'not it', region: 'SG' });
    expect(wrong.status).toBe(422);
    expect(await refusal({ email: 'nobody@example.test' })).toEqual(wrong);
    expect((await refusal({ region: 'SG' })).message).toContain('Australia');
    expect((await person.call('getMe')).region).toBe('AU');
  });

  it('stops password guessing after ten tries, across a restart, but still admits a known device', async () => {
    const person = await investor(server);
    const guess = () => server.anyone.refusal('signIn', login(person, { password: 'a guess' }));
    const statuses = (await Promise.all(Array.from({ length: 12 }, guess))).map(
      ({ status }) => status,
    );
    expect(statuses.filter((status) => status === 422)).toHaveLength(10);

    await server.restart();
    expect(await server.anyone.refusal('signIn', login(person))).toMatchObject({ status: 429 });
    const { deviceToken } = person;
    expect(await server.anyone.call('signIn', login(person, { deviceToken }))).toHaveProperty(
      'token',
    );
    wait(15 * MINUTE + 1000);
    expect(await challengeFor(person)).toBeTruthy();
  });

  it("limits one network's attempts, but not those from the sandbox's own machine", async () => {
    for (let attempt = 0; attempt < 200; attempt++) {
      await limitAddress(server.ctx, { ip: `2001:db8::${attempt}` });
      await limitAddress(server.ctx, { ip: '::ffff:127.0.0.1' });
    }
    await expect(limitAddress(server.ctx, { ip: '2001:db8::ffff' })).rejects.toMatchObject({
      status: 429,
    });
    await expect(limitAddress(server.ctx, { ip: '::ffff:127.0.0.1' })).resolves.toBe('127.0.0.1');
  });

  it('takes each recovery code once, however it is typed', async () => {
    const person = await signUp();
    const { user, recoveryCodes } = await server.anyone.call('verifyCode', person.answer);
    const code = recoveryCodes[0].toLowerCase().replaceAll('-', ' ');
    const answer = async () => ({ challengeId: await challengeFor({ ...person, user }), code });
    const { token } = await server.anyone.call('verifyCode', await answer());
    expect((await bearer(token).call('getSecurity')).recoveryCodesLeft).toBe(7);
    expect(await server.anyone.refusal('verifyCode', await answer())).toMatchObject({
      code: 'wrong_code',
    });
  });

  it('lets one challenge admit one device', async () => {
    const person = await investor(server);
    const challengeId = await challengeFor(person);
    await server.anyone.call('verifyCode', { challengeId, code: person.code() });
    expect(
      await server.anyone.refusal('verifyCode', { challengeId, code: person.code() }),
    ).toMatchObject({
      code: 'challenge_expired',
    });
  });
});

describe('one-time codes', () => {
  it('gives one success when a code is sent twice at once, and tells the other to wait', async () => {
    const person = await investor(server);
    const answer = { challengeId: await challengeFor(person), code: person.code() };
    const prompt = { secondFactor: { code: person.code() } };
    for (const send of [
      () => server.anyone.send('verifyCode', answer),
      () => person.send('createApprovalKey', prompt),
    ]) {
      const [won, lost] = (await Promise.all([send(), send()])).sort((a, b) => a.status - b.status);
      expect([won.status, lost.status]).toEqual([200, 422]);
      expect(lost.body.error.message).toMatch(/wait for the next code/i);
    }
  });

  it('never counts a spent code as wrong', async () => {
    const person = await investor(server);
    const prompt = { secondFactor: { code: person.code() } };
    await person.call('createApprovalKey', prompt);
    for (let repeat = 0; repeat < 6; repeat++) {
      expect(await person.refusal('createApprovalKey', prompt)).toMatchObject({
        code: 'code_spent',
        field: 'secondFactor',
      });
    }
  });

  it('locks for 15 real minutes after five wrong codes, counting sign-in and prompts together', async () => {
    const person = await investor(server);
    const { challengeId } = await enterWrongCodes(person, 3);
    const prompt = () =>
      person.refusal('createApprovalKey', { secondFactor: { code: person.wrongCode() } });
    expect((await prompt()).message).toContain('1 try left');
    expect(await prompt()).toMatchObject({ status: 422, code: 'locked' });

    await server.moveTo(Date.parse(server.now()) + DAY);
    wait(14 * MINUTE);
    const known = login(person, { deviceToken: person.deviceToken });
    expect(await server.anyone.refusal('signIn', known)).toMatchObject({ status: 429 });
    expect(
      await server.anyone.refusal('verifyCode', { challengeId, code: person.code() }),
    ).toMatchObject({ status: 429 });
    wait(MINUTE + 1000);
    expect(await signInElsewhere(person)).toHaveProperty('token');
  });

  it('tries only five of many guesses that arrive at once', async () => {
    const person = await investor(server);
    const guess = () =>
      person.refusal('createApprovalKey', { secondFactor: { code: person.wrongCode() } });
    const refusals = await Promise.all(Array.from({ length: 20 }, guess));
    expect(refusals.filter(({ status }) => status === 422)).toHaveLength(5);
  });

  it('signs out everywhere and forces a new password at the third lock in a row', async () => {
    const person = await investor(server);
    for (let lock = 0; lock < 3; lock++) {
      await enterWrongCodes(person, 5);
      wait(16 * MINUTE);
    }
    expect(await person.refusal('getMe')).toMatchObject({ status: 401 });
    expect(await server.anyone.refusal('signIn', login(person))).toMatchObject({
      code: 'reset_required',
    });

    const reset = { token: await resetToken(person), code: person.code() };
    expect(
      await server.anyone.refusal('resetPassword', { ...reset, password: person.password }),
    ).toMatchObject({ code: 'same_password' });
    await server.anyone.call('resetPassword', { ...reset, password: PASSWORD });
    expect(await signInElsewhere({ ...person, password: PASSWORD })).toHaveProperty('token');
  });
});

describe('sessions', () => {
  it('ends one that idles for a week, and a busy one after 30 days', async () => {
    const [idle, busy] = [await investor(server), await investor(server)];
    for (let days = 6; days < 30; days += 6) {
      wait(6 * DAY);
      await busy.call('getMe');
    }
    expect(await idle.refusal('getMe')).toMatchObject({ status: 401 });
    wait(6 * DAY + MINUTE);
    expect(await busy.refusal('getMe')).toMatchObject({ status: 401 });
  });

  it('writes nothing for a request soon after the last', async () => {
    const person = await investor(server);
    const lastSeen = async () => (await person.call('getSecurity')).sessions[0].lastSeenAt;
    const first = await lastSeen();
    wait(4 * MINUTE);
    expect(await lastSeen()).toBe(first);
    wait(2 * MINUTE);
    expect(await lastSeen()).not.toBe(first);
  });

  it('can be listed and ended, by their owner alone', async () => {
    const [person, other] = [await investor(server), await investor(server)];
    const phone = await signInElsewhere(person);
    const { id } = (await person.call('getSecurity')).sessions.find(({ current }) => !current);
    expect(await other.refusal('endSession', { id })).toMatchObject({ status: 404 });
    await person.call('endSession', { id });
    await person.call('signOut');
    for (const client of [phone, person])
      expect(await client.refusal('getMe')).toMatchObject({ status: 401 });
  });
});

describe('changing what signs me in', () => {
  it('needs the old password for a new one, and shuts out other devices and begun sign-ins', async () => {
    const person = await investor(server);
    const phone = await signInElsewhere(person);
    const challengeId = await challengeFor(person);
    const change = { currentPassword: person.password, password: PASSWORD };
    expect(
      await person.refusal('changePassword', { ...change, currentPassword: 'no' }),
    ).toMatchObject({ field: 'currentPassword' });
    await person.call('changePassword', change);

    await person.call('getMe');
    expect(await phone.refusal('getMe')).toMatchObject({ status: 401 });
    expect(
      await server.anyone.refusal('verifyCode', { challengeId, code: person.code() }),
    ).toMatchObject({ code: 'challenge_expired' });
    expect(await server.anyone.refusal('signIn', login(person))).toMatchObject({
      code: 'wrong_password',
    });
  });

  it('resets a password only with a fresh, unused link and a code', async () => {
    const person = await investor(server);
    expect(
      await server.anyone.call('requestPasswordReset', { email: 'nobody@example.test' }),
    ).toEqual({ ok: true });
    const reset = (token, code) =>
      server.anyone.send('resetPassword', { token, code, password: PASSWORD });
    const stale = await resetToken(person);
    wait(11 * MINUTE);
    const [token, code] = [await resetToken(person), person.code()];

    expect((await reset(stale, code)).body.error.code).toBe('link_expired');
    expect((await reset(await challengeFor(person), code)).body.error.code).toBe('link_expired');
    expect((await reset(token, person.wrongCode())).body.error.code).toBe('wrong_code');
    expect((await reset(token, code)).status).toBe(200);
    expect((await reset(token, person.code())).body.error.code).toBe('link_expired');
    expect(await person.refusal('getMe')).toMatchObject({ status: 401 });
  });

  it('keeps the old authenticator until the new one has given a code', async () => {
    const person = await investor(server);
    const proof = { password: person.password, code: person.code() };
    const { challengeId, otpauthUri } = await person.call('startAuthenticatorChange', proof);
    const oldPhone = await signInElsewhere(person);
    const newPhone = authenticator(otpauthUri);
    const confirmed = await person.call('confirmAuthenticatorChange', {
      challengeId,
      code: newPhone.code(),
    });
    expect(confirmed.recoveryCodes).toHaveLength(8);

    expect(await oldPhone.refusal('getMe')).toMatchObject({ status: 401 });
    expect((await person.call('getSecurity')).devices).toMatchObject([{ hasApprovalKey: false }]);
    wait(2 * MINUTE);
    expect(
      await person.refusal('createApprovalKey', { secondFactor: { code: person.code() } }),
    ).toMatchObject({ code: 'wrong_code' });
    await person.call('createApprovalKey', { secondFactor: { code: newPhone.code() } });
  });

  it('voids old recovery codes when new ones are made', async () => {
    const person = await investor(server);
    const renew = (code) => person.send('renewRecoveryCodes', { password: person.password, code });
    const [first, second] = (await renew(person.code())).body.recoveryCodes;
    expect((await renew(first)).status).toBe(200);
    expect((await renew(second)).body.error.code).toBe('wrong_code');
  });
});
