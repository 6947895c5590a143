import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { authenticator, investor } from '../../backend/test/support/people';
import { launchChromium, screenshot } from './browser';
import { serveSandbox } from './server';

export { START } from './server';
export { authenticator, screenshot };

const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1360, height: 900 };

/** Waits until the text, or the locator, is visible. Screens under the top one are hidden. */
export function see(page, text) {
  const isText = typeof text === 'string' || text instanceof RegExp;
  return (isText ? page.getByText(text) : text).filter({ visible: true }).first().waitFor();
}

/** Presses the button with exactly this name, on the top screen or in the open sheet. */
export function press(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Types into the field with exactly this label. */
export function fill(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

/** Answers the second-factor sheet and presses its button. */
export async function approve(page, who, button = 'Confirm') {
  await fill(page, 'Authenticator code', who.code());
  await press(page, button);
}

/**
 * One server and one browser for the calling test file. A test fails on any uncaught page error,
 * and leaves its pages in `screenshots/failed`. Options: `withStaff`, and `env` for the server.
 */
export function browserSuite(options = {}) {
  let browser;
  let staffSession;
  let pages = [];
  let pageErrors = [];

  async function newPage(path, { storage = {}, cookies = [], ...contextOptions }) {
    const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
    const context = await browser.newContext({
      baseURL: suite.server.url,
      colorScheme: 'dark',
      permissions: ['clipboard-read', 'clipboard-write'],
      serviceWorkers: 'block',
      storageState: { cookies: [], origins: [{ origin: suite.server.url, localStorage }] },
      ...contextOptions,
    });
    await context.addCookies(cookies);
    context.setDefaultTimeout(30_000);
    const page = await context.newPage();
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    pages.push(page);
    await page.goto(path);
    return page;
  }

  async function signInStaff() {
    const { anyone, as, staffLogin } = suite.server;
    if (!staffLogin) throw new Error('Pass { withStaff: true } to browserSuite.');
    const phone = authenticator(staffLogin.otpauthUri);
    const { challengeId } = await anyone.call('consoleSignIn', staffLogin);
    const reply = await anyone.send('consoleVerifyCode', { challengeId, code: phone.code() });
    const cookie = reply.headers.get('set-cookie').split(';')[0];
    return { ...as({ cookie, 'x-requested-with': 'console' }), ...staffLogin, ...phone, cookie };
  }

  const suite = {
    /** `url`, `anyone`, `feed`, `as`, `now` and `moveTo`. Set before the first test. */
    server: undefined,
    /** A new investor, with `call`, `user`, `bankAccountId`, `secondFactor` and `code()`. */
    investor: (who = {}) => investor(suite.server, who),
    /** The staff member's client. */
    staff: () => (staffSession ??= signInStaff()),

    /** A phone-sized page, signed in as `who` unless that is null. Takes Playwright's context options. */
    openApp(who, path = '/', contextOptions = {}) {
      const storage = who
        ? { 'secret:session': who.token, 'user:profile': JSON.stringify(who.user) }
        : {};
      return newPage(path, { viewport: PHONE, storage, ...contextOptions });
    },

    async openConsole(path = '/', contextOptions = {}) {
      const [name, value] = (await suite.staff()).cookie.split('=');
      const cookies = [{ name, value, url: suite.server.url }];
      return newPage(`/console${path}`, { viewport: DESKTOP, cookies, ...contextOptions });
    },
  };

  beforeAll(async () => {
    [suite.server, browser] = await Promise.all([serveSandbox(options), launchChromium()]);
  });

  afterEach(async ({ task }) => {
    const [opened, errors] = [pages, pageErrors];
    [pages, pageErrors] = [[], []];
    for (const [index, page] of opened.entries()) {
      if (task.result?.state === 'fail' && !page.isClosed()) {
        const name = task.name.replace(/\W+/g, '-').slice(0, 80);
        await page.screenshot({ path: `screenshots/failed/${name}-${index}.png` });
      }
      await page.context().close();
    }
    expect(errors).toEqual([]);
  });

  afterAll(() => Promise.all([browser?.close(), suite.server?.stop()]));

  return suite;
}
