import sql from 'sql-template-tag';
import { RESET_CODE_LIFETIME_MINUTES } from '@domain/credentials';
import type { Queryable } from './database';

const MAX_ATTEMPT_COUNT = 5;

interface ResetCode {
  ownerId: string;
  codeHash: string;
}

/** Replaces any earlier code. Returns false if `email` has no account. */
export async function storeResetCode(
  db: Queryable,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const rows = await db.query(sql`
    INSERT INTO reset_codes (owner_id, email, code_hash, expires_at)
    SELECT id, email, ${codeHash}, now() + make_interval(mins => ${RESET_CODE_LIFETIME_MINUTES})
    FROM users WHERE email = ${email}
    ON CONFLICT (owner_id) DO UPDATE SET (email, code_hash, expires_at, attempt_count) =
      (excluded.email, excluded.code_hash, excluded.expires_at, 0)
    RETURNING owner_id`);
  return rows.length > 0;
}

/** Counts one attempt atomically, and returns the code if it is still usable. */
export async function claimResetAttempt(
  db: Queryable,
  email: string,
): Promise<ResetCode | undefined> {
  const [resetCode] = await db.query<ResetCode>(sql`
    UPDATE reset_codes SET attempt_count = attempt_count + 1
    WHERE (owner_id, email) = (SELECT id, email FROM users WHERE email = ${email})
      AND expires_at > now() AND attempt_count < ${MAX_ATTEMPT_COUNT}
    RETURNING owner_id AS "ownerId", code_hash AS "codeHash"`);
  return resetCode;
}

/** Returns the hash of the deleted code, if there was one. */
export async function deleteResetCode(db: Queryable, userId: string): Promise<string | undefined> {
  const [resetCode] = await db.query<ResetCode>(
    sql`DELETE FROM reset_codes WHERE owner_id = ${userId} RETURNING code_hash AS "codeHash"`,
  );
  return resetCode?.codeHash;
}
