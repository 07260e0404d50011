import type { Logger } from 'pino';
import type { AttemptLimiter } from './auth/attemptLimiter';
import type { PasswordHasher } from './auth/passwordHasher';
import type { BackgroundTasks } from './backgroundTasks';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';

/** The dependencies of the routes. */
export interface ServerContext {
  config: Config;
  logger: Logger;
  db: Database;
  passwordHasher: PasswordHasher;
  attemptLimiter: AttemptLimiter;
  backgroundTasks: BackgroundTasks;
  mailer: Mailer | undefined;
}
