import sql, { join } from 'sql-template-tag';
import { profileSchema, type Profile, type ProfileFields } from '@domain/profile';
import type { Database, Queryable } from './database';
import { buildColumnList, buildInsertValues, buildSelectList, requireRow } from './statements';

interface NewUser {
  email: string;
  displayName: string;
  passwordHash: string;
}

interface Credentials {
  id: string;
  passwordHash: string;
}

const PROFILE_COLUMNS = buildSelectList(['id', ...Object.keys(profileSchema.shape), 'createdAt']);

export async function insertUser(db: Queryable, user: NewUser): Promise<Profile> {
  const statement = sql`INSERT INTO users ${buildInsertValues(user)} RETURNING ${PROFILE_COLUMNS}`;
  return requireRow(await db.query<Profile>(statement));
}

export async function findCredentials(
  db: Queryable,
  email: string,
): Promise<Credentials | undefined> {
  const [credentials] = await db.query<Credentials>(
    sql`SELECT id, password_hash AS "passwordHash" FROM users WHERE email = ${email}`,
  );
  return credentials;
}

export async function getProfile(db: Queryable, userId: string): Promise<Profile> {
  const statement = sql`SELECT ${PROFILE_COLUMNS} FROM users WHERE id = ${userId}`;
  return requireRow(await db.query<Profile>(statement));
}

/** Locks the user's row first, so that transactions for the same `userId` run one at a time. */
export function runUserTransaction<Result>(
  db: Database,
  userId: string,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (transaction) => {
    await transaction.query(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
    return callback(transaction);
  });
}

export function updateProfile(
  db: Database,
  userId: string,
  parseFields: (previous: Profile) => ProfileFields,
): Promise<Profile> {
  return runUserTransaction(db, userId, async (transaction) => {
    const previous = await getProfile(transaction, userId);
    const fields = parseFields(previous);
    // pg would encode a JavaScript array as a PostgreSQL array instead of as JSON.
    const values = { ...fields, contacts: JSON.stringify(fields.contacts) };
    await transaction.query(sql`
      UPDATE users SET (${buildColumnList(values)}) = (${join(Object.values(values))})
      WHERE id = ${userId}`);
    return { ...previous, ...fields };
  });
}

export async function setPasswordHash(
  db: Queryable,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await db.query(sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId}`);
}

/** Foreign keys cascade to every row that the user owns. */
export async function deleteUser(db: Queryable, userId: string): Promise<void> {
  await db.query(sql`DELETE FROM users WHERE id = ${userId}`);
}
