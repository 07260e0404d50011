import { spawn } from 'node:child_process';
import cors from 'cors';
import getPort, { portNumbers } from 'get-port';
import { parseConfig } from '../server/config';
import { createLogger } from '../server/logger';
import { startServer } from '../server/start';
import { DEMO_LOGIN, seedDemoAccount } from './demo/seed';
import { createDatabaseIfMissing, getDatabaseUrl } from './postgres';
import { printingMailer } from './standIns/printingMailer';

/** Runs Expo as a child process. When either process exits, so does the other. */
function startExpo(expoPort: number, apiPort: number): void {
  const args = [require.resolve('expo/bin/cli'), 'start', 'dev', '--go', '--port', `${expoPort}`];
  const expo = spawn(process.execPath, args, {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
      EXPO_OFFLINE: '1',
      // Metro cannot serve a lazy chunk from outside the project root.
      EXPO_NO_METRO_LAZY: '1',
      // Headless mode also hides the QR code, so a terminal does not use it.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    },
  });
  process.on('exit', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

async function main(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  const config = parseConfig({
    PORT: String(await getPort({ port: portNumbers(3000, 3100) })),
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
  await createDatabaseIfMissing(databaseUrl);

  const expoPort = await getPort({ port: portNumbers(8081, 8181) });
  const context = await startServer({
    config,
    logger: createLogger('warn'),
    mailer: printingMailer,
    corsHandler: cors({ origin: new RegExp(`:${expoPort}$`) }),
  });
  const hasDemoAccount = await seedDemoAccount(context);

  console.log(`\nTrotwell:   http://localhost:${expoPort}`);
  console.log(`API:        http://localhost:${config.PORT}`);
  if (hasDemoAccount) console.log(`Demo login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}\n`);
  startExpo(expoPort, config.PORT);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
