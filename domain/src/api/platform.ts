import { z } from 'zod';
import { settingsSchema } from '../settings';
import { defineCalls } from './call';
import { instant, instantInput, listOf } from './fields';

const clock = z.object({ now: instant });

/** Every reply carries the business clock's time here, so that clients need not trust their own. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Something that waits for staff. `path` is the console page that deals with it, such as `/identity`. */
const attentionItem = z.object({
  label: z.string(),
  count: z.int(),
  path: z.string(),
  urgent: z.boolean().optional(),
});
export type AttentionItem = z.output<typeof attentionItem>;

export const platformCalls = defineCalls({
  listAttention: {
    method: 'GET',
    path: '/staff/attention',
    summary: 'What needs staff today',
    access: 'console',
    reply: listOf(attentionItem),
  },
  getPlatform: {
    method: 'GET',
    path: '/platform',
    summary: 'Whether this server is a sandbox, and its time',
    access: 'public',
    reply: clock.extend({ mode: z.enum(['sandbox', 'live']), sentryDsn: z.string().nullable() }),
  },
  getSandboxClock: {
    method: 'GET',
    path: '/sandbox/clock',
    summary: "The sandbox's business time",
    access: 'sandbox',
    reply: clock,
  },
  moveSandboxClock: {
    method: 'POST',
    path: '/sandbox/clock',
    summary: 'Move time forward, running all that falls due on the way',
    access: 'sandbox',
    body: z.object({ to: instantInput }),
    reply: clock,
  },
  getSettings: {
    method: 'GET',
    path: '/staff/settings',
    summary: 'Fees, taxes, thresholds and regional wording',
    access: 'console',
    reply: z.custom<z.output<typeof settingsSchema>>().meta({ type: 'object' }),
  },
  updateSettings: {
    method: 'PATCH',
    path: '/staff/settings',
    summary: 'Change some of the settings',
    access: 'console',
    body: settingsSchema.partial(),
    reply: z.custom<z.output<typeof settingsSchema>>().meta({ type: 'object' }),
  },
});
