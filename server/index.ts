import { parseConfig } from './config';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { startServer } from './start';

const logger = createLogger('info');

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  await startServer({ config, logger, mailer: createSmtpMailer(config) });
}

main().catch((err: unknown) => {
  logger.fatal({ err }, 'start-up failed');
  process.exit(1);
});
