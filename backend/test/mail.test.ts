import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { mailJob, queueMail } from '../src/services/mail/mail';
import { smtpMailer } from '../src/services/mail/smtp';
import { inTransaction } from '../src/runtime/context';
import { investor, staff } from './support/people';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Just enough of a mail server. It turns away its first caller. */
async function startSmtp() {
  const received = [];
  let callers = 0;
  const smtp = createServer((socket) => {
    if (callers++ === 0) return void socket.end('421 busy\r\n');
    let isInData = false;
    socket.write('220 ready\r\n');
    createInterface({ input: socket }).on('line', (line) => {
      received.push(line);
      if (isInData && line !== '.') return;
      isInData = line === 'DATA';
      socket.write(isInData ? '354 go on\r\n' : '250 ok\r\n');
    });
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return { received, url: `smtp://127.0.0.1:${smtp.address().port}`, close: () => smtp.close() };
}

it('sends by SMTP, once, also when the mail server is busy at first', async () => {
  const [smtp, person] = [await startSmtp(), await investor(server)];
  const config = { ...server.ctx.config, SMTP_URL: smtp.url, MAIL_FROM: 'wealth@example.test' };
  // In one transaction, the sandbox's own mail job never sees the letter.
  await inTransaction({ ...server.ctx, config }, async (ctx) => {
    await queueMail(ctx, person.user.id, { subject: 'Hello', text: 'A line.' });
    await mailJob(smtpMailer).run(ctx);
    expect(smtp.received).toEqual([]);
    await mailJob(smtpMailer).run(ctx);
    await mailJob(smtpMailer).run(ctx);
  }).finally(smtp.close);

  expect(smtp.received.filter((line) => line.startsWith('RCPT'))).toEqual([
    `RCPT TO:<${person.email}>`,
  ]);
  expect(smtp.received).toEqual(expect.arrayContaining(['Subject: Hello', 'A line.']));
});

it('mails one address at most three reset links in 15 minutes', async () => {
  const [{ email }, member] = [await investor(server), await staff(server)];
  for (let ask = 0; ask < 5; ask++) await server.anyone.call('requestPasswordReset', { email });
  const { items } = await member.call('listSandboxMail');
  expect(items.filter(({ to }) => to === email)).toHaveLength(3);
});

it('answers a support message once, and shows it only to its writer', async () => {
  const [person, other, member] = [
    await investor(server, { region: 'HK' }),
    await investor(server),
    await staff(server),
  ];
  const { id } = await person.call('contactSupport', {
    subject: 'Fees',
    message: 'Are there any?',
  });
  expect((await member.call('listSupportInbox')).items).toMatchObject([
    { id, region: 'HK', email: person.email },
  ]);
  await member.call('answerSupportRequest', { id, answer: 'None on portfolios.' });
  expect(await member.refusal('answerSupportRequest', { id, answer: 'Yes.' })).toMatchObject({
    status: 409,
  });

  expect(await person.call('getSupport')).toMatchObject({
    entityName: expect.stringContaining('Hong Kong'),
    requests: [{ id, answer: 'None on portfolios.' }],
  });
  expect((await other.call('getSupport')).requests).toEqual([]);
  expect((await member.call('listSandboxMail')).items[0]).toMatchObject({
    to: person.email,
    subject: 'Support has answered',
  });
});
