import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Client } from 'pg';

type ProxyMode = 'forward' | 'refuse' | 'ignore';

/** A TCP proxy in front of PostgreSQL, so that a test can cut one server's connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardData(source: Socket, target: Socket) {
    sockets.add(source);
    source.on('data', (data) => mode === 'forward' && target.write(data));
    source.on('error', () => target.destroy());
    source.on('close', () => target.destroy());
  }

  const proxy = createServer((client) => {
    if (mode === 'refuse') return client.destroy();
    const upstream = connect(port, host);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: url.href,
    dropConnections,
    setMode(nextMode: ProxyMode) {
      mode = nextMode;
      if (mode === 'refuse') dropConnections();
    },
    stop() {
      dropConnections();
      proxy.close();
    },
  };
}
