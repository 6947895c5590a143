import type { Generated, GeneratedAlways } from 'kysely';
import type { KycRecord } from '@wealth/domain/api/identity';
import type { Day } from '@wealth/domain/days';
import type { IdType } from '@wealth/domain/identity/documents';
import type { Region } from '@wealth/domain/regions';
import type { Instant, NullableInstant } from '../columns';

export interface IdentityTables {
  credentials: {
    userId: string;
    passwordHash: string;
    authenticatorSecret: Buffer;
    /** Of the recovery codes that are still unused. */
    recoveryHashes: Generated<string[]>;
    /** The latest 30-second steps whose codes were used. */
    spentSteps: Generated<number[]>;
    wrongCodes: Generated<number>;
    lockStreak: Generated<number>;
    lockedUntil: NullableInstant;
    mustReset: Generated<boolean>;
    isDemo: Generated<boolean>;
  };
  devices: {
    id: Generated<string>;
    userId: string;
    name: string;
    tokenHash: string;
    approvalKeyHash: string | null;
    createdAt: Instant;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    /** Null in the console. */
    deviceId: string | null;
    tokenHash: string;
    channel: 'app' | 'console';
    createdAt: Instant;
    lastSeenAt: Instant;
    /** The sooner of the idle and the absolute limit. */
    expiresAt: Instant;
  };
  challenges: {
    idHash: string;
    /** Null while a sign-up has no user yet. */
    userId: string | null;
    details: Buffer;
    isAnswered: Generated<boolean>;
    expiresAt: Instant;
  };
  rateLimits: { key: string; attempts: number; resetsAt: Instant };
  kycRecords: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string;
    /** Earlier submissions stay on record until the purge. */
    isCurrent: Generated<boolean>;
    region: Region;
    status: Generated<KycRecord['status']>;
    legalName: string;
    dob: Day;
    nationality: string;
    residentialCountry: string;
    idType: IdType;
    idNumberHash: string;
    idLast4: string;
    idPhoto: Buffer;
    reviewedBy: string | null;
    reason: string | null;
    submittedAt: Instant;
    reviewedAt: NullableInstant;
  };
  /** A view: the name in each user's current identity check. */
  legalNames: { userId: string; legalName: string };
  riskAnswers: { userId: string; answers: number[] };
  deletions: { userId: string; purgeOn: Day };
  supportRequests: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string;
    region: Region;
    subject: string;
    message: string;
    answer: string | null;
    createdAt: Instant;
    answeredAt: NullableInstant;
  };
  queuedMail: {
    seq: GeneratedAlways<number>;
    userId: string;
    content: Buffer;
    attempts: Generated<number>;
  };
  sandboxMail: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string;
    subject: string;
    text: string;
    sentAt: Instant;
  };
}
