import { randomUUID } from 'node:crypto';
import { setupKeyOf } from '@wealth/domain/identity/credentials';
import { addStaff } from '../../src/services/identity/staff';
import { acceptedSteps, codeAtStep } from '../../src/services/identity/totp';

/** Stands in for a phone's authenticator. `code()` gives two unused codes in any 30 seconds. */
export function authenticator(otpauthUri) {
  const codes = () => acceptedSteps().map((step) => codeAtStep(setupKeyOf(otpauthUri), step));
  const given = new Set();
  return {
    code() {
      // The step before this one is left out, since it may expire on its way to the server.
      const code = codes()
        .slice(0, 2)
        .find((code) => !given.has(code));
      if (!code) throw new Error('Both codes of this step are used. Approve with `secondFactor`.');
      given.add(code);
      return code;
    },
    wrongCode: () =>
      ['000000', '111111', '222222', '333333'].find((code) => !codes().includes(code)),
  };
}

/**
 * A client with `call`, `refusal` and `send`, all that `POST /sandbox/investors` gives,
 * a `secondFactor` that always passes, and the authenticator's `code()` and `wrongCode()`.
 */
export async function investor(server, options = {}) {
  const made = await server.anyone.call('createSandboxInvestor', { region: 'SG', ...options });
  return {
    ...server.as({ authorization: `Bearer ${made.token}` }),
    ...made,
    ...authenticator(made.otpauthUri),
    secondFactor: { approvalKey: made.approvalKey },
  };
}

/** A client signed in to the console, or with `from: 'app'` to the phone app. */
export async function staff(server, { from = 'console' } = {}) {
  const email = `staff-${randomUUID().slice(-12)}@example.test`;
  const login = await addStaff(server.ctx, { email, region: 'SG' });
  const phone = authenticator(login.otpauthUri);
  const [start, finish] =
    from === 'app' ? ['signIn', 'verifyCode'] : ['consoleSignIn', 'consoleVerifyCode'];
  const { challengeId } = await server.anyone.call(start, { ...login, email, region: 'SG' });
  const reply = await server.anyone.send(finish, { challengeId, code: phone.code() });
  if (reply.status !== 200) throw new Error(`${finish} gave ${JSON.stringify(reply.body)}`);
  const headers =
    from === 'app'
      ? { authorization: `Bearer ${reply.body.token}` }
      : { cookie: reply.headers.get('set-cookie').split(';')[0], 'x-requested-with': 'console' };
  return { ...server.as(headers), ...login, ...phone, email, headers };
}
