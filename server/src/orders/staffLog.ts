import type { StaffLogEntry } from '@showroom/domain/api/books';
import { asc, eq, sql } from 'drizzle-orm';
import { staffName, users } from '../accounts/tables';
import type { Sql } from '../database';
import { staffActions, subjectOf } from '../http/tables';
import { proofs, refunds } from '../payments/tables';
import { returns } from '../returns/tables';

/** The changes that staff addressed to an order, or to one of its proofs, refunds or returns. */
export async function staffLogOf(db: Sql, orderId: string): Promise<StaffLogEntry[]> {
  const parts = [proofs, refunds, returns].map(
    (part) => sql`select ${part.id}::text from ${part} where ${eq(part.orderId, orderId)}`,
  );
  const subjects = sql.join([sql`select ${orderId}::text`, ...parts], sql` union all `);
  const rows = await db
    .select({ action: staffActions.action, staffName, at: staffActions.at })
    .from(staffActions)
    .innerJoin(users, eq(users.id, staffActions.staffId))
    .where(sql`${subjectOf(staffActions.input)} = any(array(${subjects}))`)
    .orderBy(asc(staffActions.seq));
  return rows.map((row) => ({
    action: row.action.replace(/^POST \/api\/(staff\/)?/, ''),
    staffName: row.staffName,
    at: row.at.toISOString(),
  }));
}
