import { dailyAt, type Job } from '../../runtime/jobs';

/** Expired rows already count for nothing. This only frees their space. */
export const expiryJob: Job = {
  name: 'forgetExpiredSignIns',
  repeat: dailyAt('19:00', 'UTC'),
  canWait: true,
  async run({ db }) {
    const now = new Date().toISOString();
    await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
    await db.deleteFrom('challenges').where('expiresAt', '<', now).execute();
    await db.deleteFrom('rateLimits').where('resetsAt', '<', now).execute();
  },
};
