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

/** Returns each token's owner, or null. Extends a valid token's life at most once a day. */
export async function verifyTokens(
  db: Queryable,
  tokens: readonly string[],
): Promise<(string | null)[]> {
  const tokenHashes = tokens.map(hashToken);
  const rows = await db.query<{ ownerId: string | null; needsRenewal: boolean | null }>(sql`
    SELECT owner_id AS "ownerId", last_used_at < now() - interval '1 day' AS "needsRenewal"
    FROM unnest(${tokenHashes}::bytea[]) WITH ORDINALITY AS request (hash, index)
    LEFT JOIN auth_tokens ON token_hash = request.hash AND last_used_at > now() - interval '1 year'
    ORDER BY request.index`);

  const staleHashes = tokenHashes.filter((_, index) => rows[index]?.needsRenewal);
  if (staleHashes.length > 0) {
    await db.query(
      sql`UPDATE auth_tokens SET last_used_at = now() WHERE token_hash = ANY (${staleHashes})`,
    );
  }
  return rows.map(({ ownerId }) => ownerId);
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
