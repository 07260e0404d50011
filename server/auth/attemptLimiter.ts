import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import sql from 'sql-template-tag';
import type { Database } from '../db/database';
import { translateDatabaseError } from '../db/translateError';
import { HttpError } from '../errors';

// Hashed, so that the table holds no e-mail or network address.
const toKey = (text: string): string => hash('sha256', text, 'hex');
const toPasswordKey = (email: string): string => `${toKey(email)}:password`;

async function consumeAttempt(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw translateDatabaseError(rejection);
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const delay = minutes === 1 ? 'a minute' : `${minutes} minutes`;
    throw new HttpError(429, `Too many tries. Try again in ${delay}.`, { retryAfterSeconds });
  }
}

/** Limits per e-mail. They are counted in PostgreSQL, so they hold across servers and restarts. */
export class AttemptLimiter {
  private readonly passwordsPerAddress: RateLimiterPostgres;
  private readonly passwordsPerEmail: RateLimiterPostgres;
  private readonly resetCodes: RateLimiterPostgres;

  constructor(private readonly db: Database) {
    const createLimiter = (points: number, minutes: number): RateLimiterPostgres =>
      new RateLimiterPostgres({
        storeClient: db.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: '',
        points,
        duration: minutes * 60,
      });
    this.passwordsPerAddress = createLimiter(10, 15);
    this.passwordsPerEmail = createLimiter(50, 15);
    this.resetCodes = createLimiter(5, 60);
  }

  /** Call before checking the password, so that concurrent attempts are all counted. */
  async countPasswordAttempt(email: string, address: string): Promise<void> {
    // In this order, a blocked address cannot exhaust the limit that all addresses share.
    await consumeAttempt(this.passwordsPerAddress, `${toPasswordKey(email)}:${toKey(address)}`);
    await consumeAttempt(this.passwordsPerEmail, toPasswordKey(email));
  }

  /** Returns false if `email` has had its codes for this hour. */
  async countResetCode(email: string): Promise<boolean> {
    try {
      await this.resetCodes.consume(`${toKey(email)}:reset`);
      return true;
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) return false;
      throw translateDatabaseError(rejection);
    }
  }

  clearPasswordAttempts(email: string): Promise<void> {
    return this.deleteByPrefix(toPasswordKey(email));
  }

  clearAll(email: string): Promise<void> {
    return this.deleteByPrefix(toKey(email));
  }

  private async deleteByPrefix(prefix: string): Promise<void> {
    await this.db.query(sql`DELETE FROM rate_limits WHERE starts_with(key, ${prefix})`);
  }
}
