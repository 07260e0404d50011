import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import packageJson from '../../package.json';

const SOURCE_SERVER_ARGS = ['--require', 'tsx/cjs', 'server/index.ts'];
export const BUILT_SERVER_ARGS = packageJson.scripts.start.split(' ').slice(1);

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** Starts a server on a free loopback port, with rate limits that tests do not reach. */
export async function spawnServer(environment: Record<string, string>, args = SOURCE_SERVER_ARGS) {
  const child = spawn(process.execPath, args, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: '',
      RATE_LIMIT_PER_MINUTE: '100000000',
      AUTH_RATE_LIMIT_PER_MINUTE: '100000000',
      // Far from UTC, to expose any dependence on the server's time zone.
      TZ: 'Pacific/Auckland',
      ...environment,
    },
  });
  const exited = once(child, 'close');
  const logLines: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"listening"')) resolve(JSON.parse(line).address.port);
    });
    void exited.then(([exitCode]) =>
      reject(new Error(`The server exited with code ${exitCode}: ${logLines.at(-1)}`)),
    );
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, port, pid: Number(child.pid), logLines, stop };
}
