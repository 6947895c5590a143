import type { Mailer } from './mail';

const TIMEOUT_MS = 10_000;

export const smtpMailer: Mailer = {
  async deliver({ config }, { email }, { subject, text }) {
    const { createTransport } = await import('nodemailer');
    await createTransport({
      url: config.SMTP_URL,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    }).sendMail({ from: config.MAIL_FROM, to: { name: '', address: email }, subject, text });
  },
};
