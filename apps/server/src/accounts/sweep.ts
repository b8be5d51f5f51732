import type { Database } from '../db/schema';

/** Frees the rows that no longer count. Each reader checks expiry for itself. */
export async function sweepExpired(db: Database): Promise<void> {
  for (const table of ['sessions', 'password_resets', 'attempts'] as const)
    await db.deleteFrom(table).where('expires_at', '<=', Date.now()).execute();
}
