import { timingSafeEqual } from 'node:crypto';
import type { Request } from 'express';
import type { Access } from '@wealth/domain/api/call';
import { forbidden, Refusal } from '@wealth/domain/refusal';
import { REGIONS } from '@wealth/domain/regions';
import type { Ctx } from '../runtime/context';
import { sha256 } from '../runtime/vault';
import { bearerToken, findSession, type Session } from '../services/identity/sessions';

/** Throws unless the session may make calls of this kind. */
export function checkAccess({ user, channel }: Session, access: Access): void {
  if (access === 'staff' || access === 'console') {
    if (user.role !== 'staff') throw forbidden('staff_only', 'Only staff can do this.');
    if (access === 'console' && channel !== 'console') {
      throw forbidden('console_only', 'The app shows queues only. Use the staff console for this.');
    }
    return;
  }
  if (access === 'user') return;
  if (user.role !== 'investor') throw forbidden('investors_only', 'Staff accounts cannot invest.');
  if ((access === 'trader' || access === 'approvedTrader') && !REGIONS[user.region].hasBrokerage) {
    throw forbidden('region_unavailable', 'Not available in your region');
  }
  if (access !== 'approved' && access !== 'approvedTrader') return;
  if (user.kycStatus !== 'approved') {
    throw forbidden('kyc_not_approved', 'You can move money once your identity is approved.');
  }
  if (user.deletionRequestedAt) {
    throw forbidden(
      'deletion_requested',
      'You asked for your data to be deleted, so money can no longer be moved.',
    );
  }
}

function holdsFeedToken(ctx: Ctx, request: Request): boolean {
  const [expected, given] = [ctx.config.FEED_TOKEN, bearerToken(request)];
  return (
    !!expected &&
    !!given &&
    timingSafeEqual(Buffer.from(sha256(expected)), Buffer.from(sha256(given)))
  );
}

/** The caller's session, or null for a call that takes none. */
export async function authorise(
  ctx: Ctx,
  request: Request,
  access: Access,
): Promise<Session | null> {
  if (access === 'public' || access === 'sandbox') return null;
  if (access === 'feed') {
    if (holdsFeedToken(ctx, request)) return null;
    throw new Refusal('feed_token', 'Send FEED_TOKEN as the bearer token.', { status: 401 });
  }
  const session = await findSession(ctx, request);
  if (!session) throw new Refusal('signed_out', 'Sign in to continue.', { status: 401 });
  checkAccess(session, access);
  return session;
}
