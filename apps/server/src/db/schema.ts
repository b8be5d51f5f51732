import type { ContentKind, LibraryKind, RedemptionStatus, Role } from '@city-guide/core/wire';
import type { Kysely } from 'kysely';

/** SQLite has no booleans. */
export type Flag = 0 | 1;
export const toFlag = (value: boolean | undefined): Flag => (value ? 1 : 0);

/** Every table. Times are milliseconds since 1970, and `data` is a record's JSON as it goes on the wire. */
export interface Tables {
  meta: { key: string; value: string };
  /** One row. A content write bumps `counter` first, so that counter order is commit order. */
  feed: { id: number; epoch: string; counter: number };
  content: {
    kind: ContentKind | 'parkingProgram';
    id: string;
    /** Null once deleted. */
    data: string | null;
    draft: Flag;
    /** In the public feed now. */
    live: Flag;
    /** When the clock will next put it in the feed or take it out. */
    due_at: number | null;
    /** The counter when what the public sees last changed. Null if it was never public. */
    feed_counter: number | null;
    /** The counter at the last save. */
    revision: number;
    source: string | null;
    source_key: string | null;
  };
  photos: { id: string; bytes: Buffer; type: string };
  users: {
    id: string;
    /** The address that signs in with the password. Null for a provider's account. */
    email: string | null;
    password_hash: string | null;
    issuer: string | null;
    subject: string | null;
    /** Only shown. It never identifies anybody. */
    provider_email: string | null;
    role: Role;
    created_at: number;
    /** As `feed.counter`, for this user's library and redemptions. */
    counter: number;
  };
  sessions: { token_hash: string; user_id: string; expires_at: number };
  password_resets: { user_id: string; code_hash: string; expires_at: number };
  attempts: { key: string; count: number; expires_at: number };
  library: {
    owner_id: string;
    kind: LibraryKind;
    id: string;
    data: string;
    deleted: Flag;
    counter: number;
  };
  redemptions: {
    id: string;
    notice_id: string;
    device_id: string;
    owner_id: string | null;
    redeemed_at: number;
    received_at: number;
    status: RedemptionStatus;
    /** The owner's counter when it became theirs. */
    counter: number | null;
  };
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
