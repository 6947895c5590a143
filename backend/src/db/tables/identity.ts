import type { Generated } from 'kysely';

export interface IdentityTables {
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    channel: 'app' | 'console';
  };
}
