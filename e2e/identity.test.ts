import { expect, it, vi } from 'vitest';
import { idPhoto } from '../backend/test/support/idPhoto';
import { openPortfolio } from '../backend/test/support/portfolios';
import { authenticator, browserSuite, fill, press, see } from './support';

const suite = browserSuite({ withStaff: true });
const PASSWORD = 'tidal lantern orchard';

const choose = (page, name) => page.getByRole('radio', { name }).click();
const open = (page, name) => page.getByRole('button', { name }).click();

async function signIn(page, { email, password }) {
  await fill(page, 'Email', email);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
}

/** The tests share one staff member, whose codes for this half minute may be used up. */
const freshCode = (member) => vi.waitFor(member.code, { timeout: 35_000, interval: 500 });

async function scanAuthenticator(page) {
  const key = await page.getByTestId('setup-key').innerText();
  return authenticator(`otpauth://totp/?secret=${key.replaceAll(' ', '')}`);
}

async function attach(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await open(page, /Choose (a|another) photo/);
  await (await chooser).setFiles(file);
}

async function giveDocument(page) {
  await fill(page, 'ID number', 's1234567d');
  await press(page, 'Continue');
  await attach(page, { name: 'id.jpg', mimeType: 'image/jpeg', buffer: await idPhoto() });
  await see(page, 'Choose another photo');
  await press(page, 'Continue');
}

it('takes a new investor from sign-up through a rejection to approval in the console', async () => {
  const page = await suite.openApp(null);
  await see(page, 'Explore the demo');
  await press(page, 'Create account');
  await fill(page, 'Email', 'test.investor@example.test');
  await fill(page, 'Password', 'password1234');
  await press(page, 'Continue');
  await see(page, 'easy to guess');
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Continue');
  await fill(page, 'Authenticator code', (await scanAuthenticator(page)).code());
  await press(page, 'Verify');
  expect((await page.getByTestId('recovery-codes').innerText()).split('\n')).toHaveLength(8);
  await press(page, 'I’ve put them somewhere safe');

  await fill(page, 'Legal name', 'Test Investor');
  await fill(page, 'Date of birth', '2012-05-01');
  await open(page, 'Nationality');
  await fill(page, 'Search countries', 'malay');
  await choose(page, 'Malaysia');
  await press(page, 'Continue');
  await see(page, 'You must be 18 or older');
  await fill(page, 'Date of birth', '1990-09-01');
  await press(page, 'Continue');
  await fill(page, 'ID number', 'S1234567A');
  await press(page, 'Continue');
  await see(page, 'The last character does not fit');
  await giveDocument(page);
  for (let question = 1; question <= 8; question++) {
    await see(page, `Question ${question} of 8`);
    await page.getByRole('radio').nth(3).click();
    await press(page, 'Continue');
  }
  await see(page, 'Aggressive');
  await press(page, 'Send for review');
  await see(page, 'We’re checking your details');
  await press(page, 'Go to Home');

  const desk = await suite.openConsole('/identity');
  await press(desk, 'Review');
  await see(desk, '1 Sep 1990');
  await expect
    .poll(() => desk.getByAltText(/sent by/).evaluate((image) => image.naturalWidth))
    .toBe(640);
  await press(desk, 'Reject with a reason');
  await fill(desk, 'Reason', 'The photo cuts off your name.');
  await press(desk, 'Reject');
  await see(desk, 'Nobody is waiting');

  await page.goto('/profile');
  await see(page, 'The photo cuts off your name.');
  await press(page, 'Fix and resubmit');
  expect(await page.getByLabel('Legal name').inputValue()).toBe('Test Investor');
  await press(page, 'Continue');
  await giveDocument(page);
  await press(page, 'Send for review');
  await see(page, 'We’re checking your details');

  await desk.reload();
  await press(desk, 'Review');
  await see(desk, 'Rejected before: The photo cuts off your name.');
  await fill(desk, 'ID number on the photo (optional)', 'S1234567D');
  await press(desk, 'Approve');
  await see(desk, 'Nobody is waiting');
  await page.reload();
  await see(page, 'You’re verified');

  await desk.getByRole('link', { name: 'Audit log' }).click();
  await expect.poll(() => desk.getByRole('cell', { name: 'View an ID photo' }).count()).toBe(2);
});

it('acceptance check 11: a new device is asked for a code, and five wrong ones lock sign-in for 15 minutes', async () => {
  const who = await suite.investor();
  const page = await suite.openApp(null, '/', { colorScheme: 'light' });
  await signIn(page, who);
  await see(page, 'Enter your code');
  for (const answer of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'locked for 15 minutes',
  ]) {
    await fill(page, 'Authenticator code', who.wrongCode());
    await press(page, 'Verify');
    await see(page, answer);
  }
  await press(page, 'Back to sign in');
  await press(page, 'Sign in');
  await see(page, /Try again in 1[45] minutes/);
});

it('knows a device after its first code, until it is removed', async () => {
  const who = await suite.investor();
  const page = await suite.openApp(null);
  await signIn(page, who);
  await fill(page, 'Authenticator code', who.code());
  await press(page, 'Verify');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Sign out');

  await signIn(page, who);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Devices and sessions');
  await open(page, /Remove Web browser/);
  await press(page, 'Remove device');
  await signIn(page, who);
  await see(page, 'Enter your code');
});

it('resets a forgotten password with the link in the outbox and a code', async () => {
  const who = await suite.investor();
  const page = await suite.openApp(null, '/forgot-password');
  await fill(page, 'Email', who.email);
  await press(page, 'Send the link');
  await see(page, 'Check your email');

  const desk = await suite.openConsole('/outbox');
  await desk.getByRole('row', { name: who.email }).getByRole('button').click();
  await page.goto(await desk.getByRole('dialog').getByRole('link').getAttribute('href'));
  await fill(page, 'New password', PASSWORD);
  await fill(page, 'Authenticator code', who.code());
  await press(page, 'Set password');
  await see(page, 'Password changed');
  await signIn(page, { ...who, password: PASSWORD });
  await see(page, 'Enter your code');
});

it('replaces the authenticator and retakes the risk profile', async () => {
  const who = await suite.investor();
  const page = await suite.openApp(who, '/profile');
  await press(page, 'Replace authenticator');
  await fill(page, 'Password', who.password);
  await fill(page, 'Authenticator code', who.code());
  await press(page, 'Continue');
  await fill(page, 'Authenticator code', (await scanAuthenticator(page)).code());
  await press(page, 'Verify');
  await press(page, 'I’ve put them somewhere safe');
  await see(page, '8 unused codes');

  await open(page, 'Risk profile');
  await press(page, 'Retake the questions');
  for (let question = 1; question <= 8; question++) {
    await page.getByRole('radio').first().click();
    await press(page, question < 8 ? 'Continue' : 'Save');
  }
  await see(page, 'Score 8 out of 40');
  expect((await who.call('getMe')).riskBand).toBe('Conservative');
});

it('moves an investor with nothing held to Hong Kong and into a new identity check', async () => {
  const page = await suite.openApp(await suite.investor(), '/profile/region');
  await choose(page, 'Hong Kong');
  await press(page, 'Change region');
  await press(page, 'Move to Hong Kong');
  await see(page, 'Verify your identity');
  expect(await page.getByRole('tab', { name: 'Brokerage' }).count()).toBe(0);
});

it("shows support's answer in the app, with markup left as text", async () => {
  const page = await suite.openApp(await suite.investor({ region: 'AU' }), '/support');
  await see(page, 'Sydney time');
  await fill(page, 'Subject', 'A <b>late</b> deposit');
  await fill(page, 'Message', 'When will it show?');
  await press(page, 'Send message');
  await see(page, 'Waiting');

  const desk = await suite.openConsole('/support');
  await see(desk, 'A <b>late</b> deposit');
  await press(desk, 'Answer');
  await fill(desk, 'Answer', 'By tomorrow morning.');
  await press(desk, 'Send answer');
  await see(desk, 'Every message is answered');
  await page.reload();
  await see(page, 'By tomorrow morning.');
});

it('signs staff in to the console with a code, saves a setting and signs out', async () => {
  const member = await suite.staff();
  const desk = await suite.openApp(null, '/console/settings', {
    viewport: { width: 1360, height: 900 },
  });
  await fill(desk, 'Email', member.email);
  await fill(desk, 'Password', member.password);
  await press(desk, 'Continue');
  await fill(desk, 'One-time code', await freshCode(member));
  await press(desk, 'Sign in');

  await fill(desk, 'US fee after those (US$)', 'free');
  await press(desk, 'Save trading fees');
  await see(desk, desk.getByRole('alert'));
  await fill(desk, 'US fee after those (US$)', '0.99');
  await press(desk, 'Save trading fees');
  await see(desk, 'Trading fees saved');
  expect((await member.call('getSettings')).usFlatFee).toBe('0.99');
  await press(desk, 'Sign out');
  await see(desk, desk.getByLabel('Password'));
});

it('acceptance check 10: deletion with a balance is refused, listing the accounts that hold funds', async () => {
  const who = await suite.investor();
  for (const name of ['First home', 'School fees']) {
    await (await openPortfolio(suite.server, who, { name })).deposit('250');
  }
  const page = await suite.openApp(who, '/profile');
  await press(page, 'Delete my data');
  await press(page, 'Request deletion');
  await press(page, 'Yes, delete my data');

  await see(page, 'We can’t delete your data yet');
  const refusal = page.getByRole('alert').filter({ hasText: 'delete your data' });
  expect(await refusal.innerText()).toMatch(
    /First home still holds funds\n.*School fees still holds funds/,
  );
  expect((await who.call('getMe')).deletionRequestedAt).toBeNull();
});

it('marks an empty account for deletion, and lets its owner change their mind', async () => {
  const who = await suite.investor();
  const page = await suite.openApp(who, '/profile/delete');
  await see(page, 'On 6 Jan 2032');
  await press(page, 'Request deletion');
  await press(page, 'Yes, delete my data');
  await see(page, 'Deletion requested');
  await press(page, 'Keep my account');
  await see(page, 'Your account stays open');
  expect((await who.call('getMe')).deletionRequestedAt).toBeNull();
});

it('shows staff in the app their three queues', async () => {
  await suite.investor({ region: 'HK', kycStatus: 'kyc_pending' });
  const who = await suite.investor();
  const { target } = await openPortfolio(suite.server, who);
  const { reference } = await who.call('createDeposit', { ...target, amount: '1250' });

  const member = await suite.staff();
  const page = await suite.openApp(null);
  await signIn(page, member);
  await fill(page, 'Authenticator code', await freshCode(member));
  await press(page, 'Verify');
  await see(page, 'Hong Kong · Passport');
  await choose(page, 'Deposits');
  await see(page, reference);
  await see(page, 'S$1,250.00');
  await choose(page, 'Withdrawals');
  await see(page, 'No withdrawals are under way');
  expect(await page.getByRole('tab').allInnerTexts()).toEqual([
    expect.stringContaining('Queues'),
    expect.stringContaining('Profile'),
  ]);
});
