import type { Logger } from 'pino';

/** Tracks work that continues after a response, so that shutdown can wait for it. */
export class BackgroundTasks {
  private readonly pendingTasks = new Set<Promise<unknown>>();

  constructor(private readonly logger: Logger) {}

  track(task: Promise<unknown>): void {
    this.pendingTasks.add(task);
    task
      .catch((err: unknown) => this.logger.error({ err }, 'background task failed'))
      .finally(() => this.pendingTasks.delete(task));
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled(this.pendingTasks);
  }
}
