import { spawnServer, type ServerProcess } from '../../support/serverProcess';
import { createHttpTransport } from '../../support/transport';
import { databaseUrl } from './sharedServer';

const servers: ServerProcess[] = [];

afterAll(() => Promise.all(servers.map((server) => server.stop('SIGKILL'))));

/** Starts a server for one test file, by default on the shared database. */
export async function startExtraServer(environment = {}) {
  const server = await spawnServer({ DATABASE_URL: databaseUrl, ...environment });
  servers.push(server);
  return { server, send: createHttpTransport(server.url) };
}
