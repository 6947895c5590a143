import { afterAll, beforeAll, expect, test } from 'vitest';
import { calls } from '@wealth/domain/api';
import { callPath } from '@wealth/domain/api/call';
import { investor, staff } from './support/people';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const namesWith = (...kinds) =>
  Object.keys(calls).filter((name) => kinds.includes(calls[name].access));
const INVESTOR = ['investor', 'approved', 'trader', 'approvedTrader'];

async function answeredOtherwise(client, names, status) {
  const others = [];
  for (const name of names) if ((await client.send(name)).status !== status) others.push(name);
  expect(names.length).toBeGreaterThan(0);
  return others;
}

test('every call that needs a sign-in or the feed token refuses a stranger', async () => {
  const names = namesWith('feed', 'user', 'staff', 'console', ...INVESTOR);
  expect(await answeredOtherwise(server.anyone, names, 401)).toEqual([]);
});

test('each kind of user is kept from every call that is not for them', async () => {
  const cases = [
    [await investor(server), namesWith('staff', 'console')],
    [await investor(server, { kycStatus: 'kyc_pending' }), namesWith('approved', 'approvedTrader')],
    [await investor(server, { region: 'HK' }), namesWith('trader', 'approvedTrader')],
    [await staff(server, { from: 'app' }), namesWith('console', ...INVESTOR)],
  ];
  for (const [client, names] of cases)
    expect(await answeredOtherwise(client, names, 403)).toEqual([]);
});

test('malformed JSON is named as such', async () => {
  const response = await fetch(server.url + callPath(calls.moveSandboxClock), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"to":',
  });
  expect([response.status, (await response.json()).error.code]).toEqual([400, 'malformed_json']);
});

test('the OpenAPI document lists every call', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const listed = Object.values(paths).flatMap((path) =>
    Object.values(path).map((each) => each.operationId),
  );
  expect(listed.sort()).toEqual(Object.keys(calls).sort());
});
