import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { findCredentials, runUserTransaction } from '../db/users';

interface PasswordAttempt {
  email: string;
  password: string;
  address: string;
}

/** Runs `operation` in a transaction if the password is right. Otherwise returns undefined. */
export async function runWithPassword<Result>(
  { db, attemptLimiter, passwordHasher }: ServerContext,
  { email, password, address }: PasswordAttempt,
  operation: (transaction: Queryable, userId: string) => Promise<Result>,
): Promise<Result | undefined> {
  await attemptLimiter.countPasswordAttempt(email, address);
  const user = await findCredentials(db, email);
  const isValid = await passwordHasher.verify(password, user?.passwordHash);
  if (!user || !isValid) return undefined;
  await attemptLimiter.clearPasswordAttempts(email);

  return runUserTransaction(db, user.id, async (transaction) => {
    // Verification is slow, and a password that was changed during it must grant nothing.
    const current = await findCredentials(transaction, email);
    return current?.passwordHash === user.passwordHash
      ? operation(transaction, user.id)
      : undefined;
  });
}
