export const staff = {
  title: 'Queues',
  subtitle: 'Read only. Act on these in the console.',
  queue: 'Queue',
  queues: { identity: 'Identity', deposits: 'Deposits', withdrawals: 'Withdrawals' },
  empty: {
    identity: 'No identity checks are waiting',
    deposits: 'No deposits are pending',
    withdrawals: 'No withdrawals are under way',
    hint: 'New ones appear here, oldest first.',
  },
} as const;
