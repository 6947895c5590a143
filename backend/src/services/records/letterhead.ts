import type { User } from '@wealth/domain/api/user';
import { formatDay } from '@wealth/domain/format';
import { regionDay } from '@wealth/domain/regions';
import type { Ctx } from '../../runtime/context';
import { readSettings } from '../settings/settings';
import type { Letterhead } from './pdf/document';

export async function letterheadFor(ctx: Ctx, user: User): Promise<Letterhead> {
  const holder = await ctx.db
    .selectFrom('legalNames')
    .select('legalName')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  const issuedAt = ctx.clock.now();
  return {
    holderName: holder?.legalName ?? '',
    holderEmail: user.email,
    entityName: (await readSettings(ctx)).entity[user.region].name,
    issuedOn: formatDay(regionDay(issuedAt, user.region)),
    issuedAt,
    isSandbox: ctx.config.MODE === 'sandbox',
  };
}
