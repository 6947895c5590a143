import { notFound } from '@wealth/domain/refusal';
import type { Routes } from '../middleware/route';
import type { Feature } from '../runtime/feature';
import { updateUser } from '../services/identity/credentials';
import {
  issueApprovalKey,
  readSecurity,
  removeDevice,
  revokeApprovalKey,
} from '../services/identity/devices';
import {
  changePassword,
  confirmAuthenticatorChange,
  renewRecoveryCodes,
  startAuthenticatorChange,
} from '../services/identity/recovery';
import { endSession } from '../services/identity/sessions';
import { saveRiskAnswers } from '../services/kyc/kyc';
import {
  cancelDeletion,
  changeRegion,
  readLeaving,
  requestDeletion,
} from '../services/profile/leaving';
import {
  answerSupportRequest,
  contactSupport,
  listSupportInbox,
  readSupport,
} from '../services/profile/support';

export function profileRoutes(features: () => Feature[]): Routes {
  return {
    getMe: async (_ctx, { user }) => user,
    setDisplayCurrency: (ctx, { user, body }) => updateUser(ctx, user.id, body),
    retakeRiskProfile: (ctx, { user, body }) => saveRiskAnswers(ctx, user.id, body.riskAnswers),
    changeRegion: (ctx, { user, body }) => changeRegion(ctx, features(), user.id, body.region),

    getSecurity: readSecurity,
    async removeDevice(ctx, { user, params }) {
      await removeDevice(ctx, user.id, params.id);
      return { ok: true };
    },
    async endSession(ctx, { user, params }) {
      if (!(await endSession(ctx, user.id, params.id))) throw notFound('This session');
      return { ok: true };
    },
    async changePassword(ctx, call) {
      await changePassword(ctx, call, call.body);
      return { ok: true };
    },
    startAuthenticatorChange: (ctx, { user, body }) => startAuthenticatorChange(ctx, user, body),
    confirmAuthenticatorChange: async (ctx, call) => ({
      recoveryCodes: await confirmAuthenticatorChange(ctx, call, call.body),
    }),
    renewRecoveryCodes: async (ctx, { user, body }) => ({
      recoveryCodes: await renewRecoveryCodes(ctx, user, body),
    }),
    createApprovalKey: async (ctx, { deviceId }) => ({
      approvalKey: await issueApprovalKey(ctx, deviceId),
    }),
    async removeApprovalKey(ctx, { deviceId }) {
      await revokeApprovalKey(ctx, deviceId);
      return { ok: true };
    },

    getLeaving: (ctx, { user }) => readLeaving(ctx, features(), user),
    requestDeletion: (ctx, { user }) => requestDeletion(ctx, features(), user.id),
    cancelDeletion: (ctx, { user }) => cancelDeletion(ctx, user.id),

    getSupport: (ctx, { user }) => readSupport(ctx, user),
    contactSupport: (ctx, { user, body }) => contactSupport(ctx, user, body),
    listSupportInbox: (ctx, { query }) => listSupportInbox(ctx, query),
    answerSupportRequest: (ctx, { params, body }) =>
      answerSupportRequest(ctx, params.id, body.answer),
  };
}
