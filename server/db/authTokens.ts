import { hash, randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

const TOKEN_BYTE_COUNT = 32;

// A token has 256 bits of entropy, so a fast unsalted hash is sufficient.
function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export async function issueToken(db: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db.query(
    sql`INSERT INTO auth_tokens (token_hash, owner_id) VALUES (${hashToken(token)}, ${userId})`,
  );
  return token;
}

/** Returns the id of the token's owner, and extends the token's life at most once a day. */
export async function verifyToken(db: Queryable, token: string): Promise<string | undefined> {
  const tokenHash = hashToken(token);
  const [row] = await db.query<{ ownerId: string; needsRenewal: boolean }>(sql`
    SELECT owner_id AS "ownerId", last_used_at < now() - interval '1 day' AS "needsRenewal"
    FROM auth_tokens
    WHERE token_hash = ${tokenHash} AND last_used_at > now() - interval '1 year'`);
  if (row?.needsRenewal) {
    await db.query(
      sql`UPDATE auth_tokens SET last_used_at = now() WHERE token_hash = ${tokenHash}`,
    );
  }
  return row?.ownerId;
}

export async function revokeToken(db: Queryable, token: string): Promise<void> {
  await db.query(sql`DELETE FROM auth_tokens WHERE token_hash = ${hashToken(token)}`);
}

export async function revokeOtherTokens(
  db: Queryable,
  userId: string,
  keptToken: string,
): Promise<void> {
  await db.query(
    sql`DELETE FROM auth_tokens WHERE owner_id = ${userId} AND token_hash <> ${hashToken(keptToken)}`,
  );
}
