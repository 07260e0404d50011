import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

/** Applies pending migrations. Concurrent callers wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const applied = await runner({
    databaseUrl,
    dir: 'server/migrations',
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  logger.info({ applied: applied.map(({ name }) => name) }, 'database migrated');
}
