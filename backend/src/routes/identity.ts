import type { Request } from 'express';
import type { KycRecord } from '@wealth/domain/api/identity';
import type { Routes } from '../middleware/route';
import { inTransaction, type Ctx } from '../runtime/context';
import { setConsoleCookie } from '../services/identity/consoleCookie';
import { limitAddress, limitAttempts } from '../services/identity/rateLimits';
import { mailResetLink, resetPassword } from '../services/identity/recovery';
import { endSession } from '../services/identity/sessions';
import {
  signIn,
  signInToConsole,
  signUp,
  verifyCode,
  verifyConsoleCode,
} from '../services/identity/signIn';
import { listAuditLog } from '../services/identity/staff';
import {
  checkSubmission,
  decideKyc,
  listKycChecks,
  readIdPhoto,
  readKyc,
  submitKyc,
  type Decision,
} from '../services/kyc/kyc';
import { cleanIdPhoto } from '../services/kyc/photo';
import { letters } from '../services/mail/letters';
import { queueMail } from '../services/mail/mail';

/** Never the Host header, which would let a caller point a mailed link at their own site. */
function appUrl({ config }: Ctx, request: Request): string {
  const host = /^(0\.0\.0\.0|::1?)$/.test(config.HOST) ? 'localhost' : config.HOST;
  return config.PUBLIC_URL ?? `http://${host}:${request.socket.localPort}`;
}

function review(ctx: Ctx, id: string, decision: Decision): Promise<KycRecord> {
  return inTransaction(ctx, async (ctx) => {
    const record = await decideKyc(ctx, id, decision);
    const letter =
      record.status === 'approved' ? letters.identityApproved : letters.identityRejected;
    await queueMail(ctx, record.userId, letter());
    return record;
  });
}

export const identityRoutes: Routes = {
  async signUp(ctx, { body, request }) {
    await limitAddress(ctx, request);
    return signUp(ctx, body);
  },
  signIn: async (ctx, { body, request }) => signIn(ctx, body, await limitAddress(ctx, request)),
  async verifyCode(ctx, { body, request }) {
    await limitAddress(ctx, request);
    return verifyCode(ctx, body);
  },
  async signOut(ctx, { user, sessionId }) {
    await endSession(ctx, user.id, sessionId);
    return { ok: true };
  },
  async requestPasswordReset(ctx, { body, request }) {
    await limitAddress(ctx, request);
    await mailResetLink(ctx, body.email, appUrl(ctx, request));
    return { ok: true };
  },
  async resetPassword(ctx, { body, request }) {
    await limitAddress(ctx, request);
    await resetPassword(ctx, body);
    return { ok: true };
  },

  consoleSignIn: async (ctx, { body, request }) =>
    signInToConsole(ctx, body, await limitAddress(ctx, request)),
  async consoleVerifyCode(ctx, { body, request, response }) {
    await limitAddress(ctx, request);
    const { token, user } = await verifyConsoleCode(ctx, body);
    setConsoleCookie(ctx.config, response, token);
    return user;
  },
  getConsoleUser: async (_ctx, { user }) => user,
  async consoleSignOut(ctx, { user, sessionId, response }) {
    await endSession(ctx, user.id, sessionId);
    setConsoleCookie(ctx.config, response, null);
    return { ok: true };
  },
  listAuditLog: (ctx, { query }) => listAuditLog(ctx, query),

  getKyc: (ctx, { user }) => readKyc(ctx, user),
  async submitKyc(ctx, { user, body, file }) {
    checkSubmission(ctx, user, body);
    await limitAttempts(ctx, 'identityCheck', user.id);
    return submitKyc(ctx, user.id, body, await cleanIdPhoto(file.bytes));
  },
  listKycChecks: (ctx, { query }) => listKycChecks(ctx, query),
  getKycPhoto: async (ctx, { params }) => ({
    contentType: 'image/jpeg',
    fileName: 'id-photo.jpg',
    body: await readIdPhoto(ctx, params.id),
  }),
  approveKyc: (ctx, { user, params: { id }, body: { idNumber } }) =>
    review(ctx, id, { status: 'approved', idNumber, reviewedBy: user.id }),
  rejectKyc: (ctx, { user, params: { id }, body: { reason } }) =>
    review(ctx, id, { status: 'rejected', reason, reviewedBy: user.id }),
};
