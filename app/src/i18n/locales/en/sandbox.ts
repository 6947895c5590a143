export const sandbox = {
  badge: 'Sandbox',
  intro: 'No real money moves here. These controls stand in for our staff, your bank and time.',
  signedOut:
    'No real money moves here: the prices, the bank and the broker are simulated. Sign in to get controls for them.',
  identity: {
    title: 'Your identity check is waiting',
    action: 'Approve my identity',
    done: 'Your identity is approved',
  },
  transfers: {
    title: 'Your bank',
    action: 'Send my transfer of {{amount}}',
    done: 'Your transfer arrived and was matched',
    none: 'Start a deposit, and you can send its transfer from here.',
  },
  payments: {
    title: 'Withdrawals and payouts',
    paid: 'Have the bank pay',
    failed: 'Make them fail',
    paidDone_one: 'The bank made {{count}} payment',
    paidDone_other: 'The bank made {{count}} payments',
    failedDone_one: '{{count}} payment failed',
    failedDone_other: '{{count}} payments failed',
    none: 'No payment is ready yet. A sale may have to finish first, so try moving time.',
  },
  time: {
    title: 'Move time',
    hint: 'It is {{time}}. Time moves only forward, and for everyone on this server.',
    day: '+1 day',
    week: '+1 week',
    month: '+1 month',
    year: '+1 year',
    SG: 'Next SG open',
    US: 'Next US open',
    moving: 'Running all that falls due on the way…',
    done: 'It is now {{time}}',
  },
} as const;
