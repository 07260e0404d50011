import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`getValue returned no truthy value within timeoutMs=${timeoutMs}: ${getValue}`);
}
