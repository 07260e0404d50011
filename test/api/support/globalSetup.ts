import { createTemporaryDatabase } from '../../support/database';
import { spawnServer } from '../../support/serverProcess';

export default async function startSharedServer() {
  const database = await createTemporaryDatabase();
  const server = await spawnServer({ DATABASE_URL: database.url });
  process.env.TEST_DATABASE_URL = database.url;
  process.env.TEST_SERVER_URL = server.url;

  globalThis.stopSharedServer = async () => {
    await server.stop();
    await database.drop();
  };
}
