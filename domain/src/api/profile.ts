import { z } from 'zod';
import { codeOrRecoveryCode, newPasswordInput, passwordInput } from '../identity/credentials';
import { defineCalls } from './call';
import {
  currency,
  day,
  done,
  id,
  idParams,
  instant,
  listOf,
  oneTimeCode,
  pageQuery,
  region,
  textInput,
} from './fields';
import { enrolment, riskAnswers } from './identity';
import { user } from './user';

const device = z.object({
  id,
  name: z.string(),
  current: z.boolean(),
  hasApprovalKey: z.boolean(),
  createdAt: instant,
});

const session = z.object({
  id,
  deviceName: z.string(),
  current: z.boolean(),
  createdAt: instant,
  lastSeenAt: instant,
});

const recoveryCodes = z.object({ recoveryCodes: z.array(z.string()) });

const supportRequest = z.object({
  id,
  region,
  subject: z.string(),
  message: z.string(),
  answer: z.string().nullable(),
  createdAt: instant,
  answeredAt: instant.nullable(),
});
export type SupportRequest = z.output<typeof supportRequest>;

const inboxItem = supportRequest.extend({ email: z.string(), legalName: z.string().nullable() });
export type InboxItem = z.output<typeof inboxItem>;

export const profileCalls = defineCalls({
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    reply: user,
  },
  setDisplayCurrency: {
    method: 'PATCH',
    path: '/me',
    summary: 'Choose the currency of my totals',
    access: 'investor',
    body: z.object({ displayCurrency: currency }),
    reply: user,
  },
  retakeRiskProfile: {
    method: 'PUT',
    path: '/me/risk-profile',
    summary: 'Answer the risk questions again',
    access: 'investor',
    body: z.object({ riskAnswers }),
    reply: user,
  },
  changeRegion: {
    method: 'POST',
    path: '/me/region',
    summary: 'Move to another region; needs zero balances and a new identity check',
    access: 'investor',
    body: z.object({ region }),
    reply: user,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change my password and end my other sessions',
    access: 'investor',
    body: z.object({ currentPassword: passwordInput, password: newPasswordInput }),
    reply: done,
  },
  getSecurity: {
    method: 'GET',
    path: '/me/security',
    summary: 'My known devices, sessions and unused recovery codes',
    access: 'user',
    reply: z.object({
      devices: z.array(device),
      sessions: z.array(session),
      recoveryCodesLeft: z.int(),
    }),
  },
  removeDevice: {
    method: 'DELETE',
    path: '/me/devices/:id',
    summary: 'Forget a device and end its sessions',
    access: 'user',
    params: idParams,
    reply: done,
  },
  endSession: {
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'End one of my sessions',
    access: 'user',
    params: idParams,
    reply: done,
  },
  startAuthenticatorChange: {
    method: 'POST',
    path: '/me/authenticator',
    summary: 'Start replacing my authenticator; the old one works until the new one is confirmed',
    access: 'investor',
    body: z.object({ password: passwordInput, code: codeOrRecoveryCode }),
    reply: enrolment,
  },
  confirmAuthenticatorChange: {
    method: 'POST',
    path: '/me/authenticator/confirm',
    summary: 'Switch to the new authenticator, and forget my other devices',
    access: 'investor',
    body: z.object({ challengeId: id, code: oneTimeCode }),
    reply: recoveryCodes,
  },
  renewRecoveryCodes: {
    method: 'POST',
    path: '/me/recovery-codes',
    summary: 'Replace all my recovery codes',
    access: 'investor',
    body: z.object({ password: passwordInput, code: codeOrRecoveryCode }),
    reply: recoveryCodes,
  },
  createApprovalKey: {
    method: 'POST',
    path: '/me/approval-key',
    summary: 'Exchange a code for a key that approves actions from this device',
    access: 'investor',
    body: z.object({ secondFactor: z.object({ code: oneTimeCode }, 'Enter the 6-digit code.') }),
    reply: z.object({ approvalKey: z.string() }),
  },
  removeApprovalKey: {
    method: 'DELETE',
    path: '/me/approval-key',
    summary: "Revoke this device's approval key",
    access: 'investor',
    reply: done,
  },
  getLeaving: {
    method: 'GET',
    path: '/deletion-request',
    summary: 'What blocks deletion or a change of region, and when my data would be purged',
    access: 'investor',
    reply: z.object({ blockers: z.array(z.string()), retentionYears: z.int(), purgeOn: day }),
  },
  requestDeletion: {
    method: 'POST',
    path: '/deletion-request',
    summary: 'Mark my account for deletion; refused while it holds anything',
    access: 'investor',
    reply: user,
  },
  cancelDeletion: {
    method: 'DELETE',
    path: '/deletion-request',
    summary: 'Keep my account after all',
    access: 'investor',
    reply: user,
  },
  getSupport: {
    method: 'GET',
    path: '/support',
    summary: "My region's entity and hours, and my latest messages with their answers",
    access: 'investor',
    reply: z.object({
      entityName: z.string(),
      supportHours: z.string(),
      supportEmail: z.string(),
      requests: z.array(supportRequest),
    }),
  },
  contactSupport: {
    method: 'POST',
    path: '/support',
    summary: "Write to my region's support",
    access: 'investor',
    idempotencyKey: 'optional',
    body: z.object({ subject: textInput(120), message: textInput(5000) }),
    reply: supportRequest,
  },
  listSupportInbox: {
    method: 'GET',
    path: '/staff/support',
    summary: 'Open messages, oldest first, or answered ones, newest first',
    access: 'console',
    query: pageQuery.extend({ status: z.enum(['open', 'answered']).default('open') }),
    reply: listOf(inboxItem),
  },
  answerSupportRequest: {
    method: 'POST',
    path: '/staff/support/:id/answer',
    summary: 'Answer a support message',
    access: 'console',
    params: idParams,
    body: z.object({ answer: textInput(5000) }),
    reply: supportRequest,
  },
});
