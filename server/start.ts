import { once } from 'node:events';
import closeWithGrace from 'close-with-grace';
import { createApp, type AppOptions } from './app';
import { AttemptLimiter } from './auth/attemptLimiter';
import { createPasswordHasher } from './auth/passwordHasher';
import { BackgroundTasks } from './backgroundTasks';
import type { ServerContext } from './context';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createHttpServer } from './http/httpServer';

const SHUTDOWN_TIMEOUT_MS = 15_000;

type StartOptions = AppOptions & Pick<ServerContext, 'config' | 'logger' | 'mailer'>;

/** Migrates and listens. On SIGINT or SIGTERM, finishes the requests in flight and exits. */
export async function startServer(options: StartOptions): Promise<ServerContext> {
  const { config, logger, mailer } = options;
  await migrateDatabase(config.DATABASE_URL, logger);

  const db = connectDatabase(config.DATABASE_URL, logger);
  const passwordHasher = createPasswordHasher();
  const attemptLimiter = new AttemptLimiter(db);
  const backgroundTasks = new BackgroundTasks(logger);
  const context = { config, logger, mailer, db, passwordHasher, attemptLimiter, backgroundTasks };

  const server = createHttpServer(createApp(context, options));
  await once(server.listen({ port: config.PORT, host: config.HOST }), 'listening');
  logger.info({ address: server.address() }, 'listening');
  logger.flush();

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'uncaught error');
    await once(server.close(), 'close');
    await backgroundTasks.waitUntilIdle();
    await Promise.all([db.pool.end(), passwordHasher.close()]);
    logger.info({ signal }, 'stopped');
  });
  return context;
}
