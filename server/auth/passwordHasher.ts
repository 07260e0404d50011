import { availableParallelism } from 'node:os';
import { pool as createWorkerPool } from 'workerpool';

export interface PasswordHasher {
  hash(password: string): Promise<string>;
  /** Takes the same time whether or not `passwordHash` is defined. */
  verify(password: string, passwordHash: string | undefined): Promise<boolean>;
  close(): Promise<unknown>;
}

const MAX_THREAD_COUNT = 4;

/** Runs bcrypt in worker threads, because even its async API blocks the event loop. */
export function createPasswordHasher(): PasswordHasher {
  const workers = createWorkerPool(require.resolve('./passwordWorker'), {
    workerType: 'thread',
    // Half of the cores stay free for the event loop during a burst of sign-ins.
    maxWorkers: Math.min(Math.ceil(availableParallelism() / 2), MAX_THREAD_COUNT),
  });
  return {
    hash: async (password) => workers.exec('hashPassword', [password]),
    verify: async (password, passwordHash) =>
      workers.exec('verifyPassword', [password, passwordHash]),
    close: async () => workers.terminate(),
  };
}
