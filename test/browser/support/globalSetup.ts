import { createTemporaryDatabase } from '../../support/database';
import { BUILT_SERVER_ARGS, spawnServer } from '../../support/serverProcess';

/** Starts the built server twice: for the production web app, and for the dev entry's export. */
export default async function startServers() {
  const database = await createTemporaryDatabase();
  const environment = { DATABASE_URL: database.url };
  const [productionServer, devEntryServer] = await Promise.all([
    spawnServer(environment, BUILT_SERVER_ARGS),
    spawnServer({ ...environment, WEB_DIRECTORY: 'dev/dist' }, BUILT_SERVER_ARGS),
  ]);
  process.env.TEST_DATABASE_URL = database.url;
  process.env.TEST_PRODUCTION_URL = productionServer.url;
  process.env.TEST_DEV_ENTRY_URL = devEntryServer.url;

  return async () => {
    await Promise.all([productionServer.stop(), devEntryServer.stop()]);
    await database.drop();
  };
}
