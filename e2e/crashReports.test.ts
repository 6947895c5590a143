import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, expect, it } from 'vitest';
import { idPhoto } from '../backend/test/support/idPhoto';
import { GOAL } from '../backend/test/support/portfolios';
import { browserSuite, fill, press, see } from './support';

const reports = [];
const receiver = createServer(async (request, response) => {
  reports.push(await text(request));
  response.setHeader('access-control-allow-origin', '*').end('{}');
});
await once(receiver.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void receiver.close());

const suite = browserSuite({
  env: { SENTRY_DSN: `http://key@127.0.0.1:${receiver.address().port}/1` },
});
const AMOUNT = '7351.29';
const ID_NUMBER = 'S1234567D';

/** Fails the call with a message that quotes the secret, as a careless server might. */
function failCall(page, path, secret) {
  const json = { error: { code: 'server_error', message: `Could not store ${secret}.` } };
  return page.route(`**/api${path}`, (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 500, json }) : route.continue(),
  );
}

/** Reports an error that quotes the secret, as the browser does for one that nothing caught. */
function crash(page, secret) {
  return page.evaluate((message) => {
    const error = new TypeError(message);
    window.dispatchEvent(new ErrorEvent('error', { error, message }));
  }, `Cannot read ${secret} as a number`);
}

async function reportAfterCrash(page, secret) {
  reports.length = 0;
  await crash(page, secret);
  await expect.poll(() => reports.length, { timeout: 20_000 }).toBe(1);
  expect(reports[0]).toContain('Cannot read [masked] as a number');
  return reports[0];
}

it('reports a crash after a failed deposit without the amount or the token', async () => {
  const who = await suite.investor();
  const { portfolio } = await who.call('createGoal', GOAL);
  const page = await suite.openApp(who, `/deposit?accountId=${portfolio.id}&amount=${AMOUNT}`);
  await failCall(page, '/deposits', AMOUNT);
  await press(page, 'Get transfer details');
  await see(page, `Could not store ${AMOUNT}.`);

  const report = await reportAfterCrash(page, AMOUNT);
  expect(report).toContain('"message":"createDeposit","data":{"status":500');
  for (const secret of [AMOUNT, '7,351', who.token, who.email])
    expect(report).not.toContain(secret);
});

it('reports a crash after a failed identity upload without the ID number or the name', async () => {
  const page = await suite.openApp(await suite.investor({ kycStatus: 'none' }));
  await failCall(page, '/kyc', ID_NUMBER);
  await fill(page, 'Legal name', 'Test Investor');
  await fill(page, 'Date of birth', '1990-09-01');
  await page.getByRole('button', { name: 'Nationality' }).click();
  await fill(page, 'Search countries', 'malay');
  await page.getByRole('radio', { name: 'Malaysia' }).click();
  await press(page, 'Continue');
  await fill(page, 'ID number', ID_NUMBER);
  await press(page, 'Continue');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a photo');
  await (
    await chooser
  ).setFiles({ name: 'id.jpg', mimeType: 'image/jpeg', buffer: await idPhoto() });
  await see(page, 'Choose another photo');
  await press(page, 'Continue');
  for (let question = 1; question <= 8; question++) {
    await see(page, `Question ${question} of 8`);
    await page.getByRole('radio').first().click();
    await press(page, 'Continue');
  }
  await press(page, 'Send for review');
  await see(page, `Could not store ${ID_NUMBER}.`);

  const report = await reportAfterCrash(page, ID_NUMBER);
  expect(report).toContain('"message":"submitKyc"');
  for (const secret of [ID_NUMBER, 'Test Investor', '1990-09', 'attachment']) {
    expect(report).not.toContain(secret);
  }
});

it('goes on when Sentry is unreachable', async () => {
  const page = await suite.openApp(await suite.investor());
  await page.route('**/envelope/**', (route) => route.abort());
  await page.waitForFunction(() => window.onerror);
  await Promise.all([page.waitForEvent('requestfailed'), crash(page, 'nothing')]);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await see(page, 'Sign out');
});
