import type { Logger } from 'pino';
import type { PasswordHasher } from './auth/passwordHasher';
import type { Config } from './config';
import type { Database } from './db/database';

/** The dependencies of the routes. */
export interface ServerContext {
  config: Config;
  logger: Logger;
  db: Database;
  passwordHasher: PasswordHasher;
}
