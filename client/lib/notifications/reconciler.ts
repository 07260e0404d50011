import { Mutex } from 'async-mutex';
import { subHours } from 'date-fns/subHours';
import { OVERDUE_SUMMARY_KEY } from '@/constants/storageKeys';
import type { SendRequest } from '@/types/apiClient';
import type { Reminders, ScheduledNotification } from '@/types/reminders';
import type { JsonStorage } from '../storage';
import { compareSoonestFirst, planNotifications } from './plan';
import {
  affectsPlan,
  EMPTY_PLAN_INPUTS,
  fetchPlanInputs,
  patchPlanInputs,
  type PlanInputs,
  type RowChange,
} from './planInputs';

export const TEST_NOTIFICATION_ID = 'test';
const PLAN_INPUTS_KEY = 'planInputs';

interface ReconcilerOptions {
  reminders: Reminders;
  storage: JsonStorage;
  sendRequest: SendRequest;
  onError(error: unknown): void;
}

function getFingerprint({ id, title, body }: ScheduledNotification): string {
  return JSON.stringify([id, title, body]);
}

/** Makes the device's pending notifications match the plan. There is one for each session. */
export class NotificationReconciler {
  private readonly mutex = new Mutex();
  // Android lists alarms that a force-stop has cleared, so only those set by this process count.
  private readonly armedIds = new Set<string>();
  private latestRunIndex = 0;
  private isStopped = false;

  constructor(private readonly options: ReconcilerOptions) {}

  /** Applies `changes` to the stored inputs, then reloads them from the server. Never rejects. */
  async reconcile(changes: RowChange[] = []): Promise<void> {
    if (changes.length > 0 && !changes.some(affectsPlan)) return;
    this.latestRunIndex += 1;
    const runIndex = this.latestRunIndex;

    await this.updateInputs((inputs) => changes.reduce(patchPlanInputs, inputs));
    if (this.isStopped || runIndex !== this.latestRunIndex) return;

    // The request runs outside the mutex, so that a slow network cannot delay a later change.
    const loadedInputs = await fetchPlanInputs(this.options.sendRequest).catch(() => undefined);
    // A later run may have applied a change that this response predates.
    if (loadedInputs && runIndex === this.latestRunIndex)
      await this.updateInputs(() => loadedInputs);
  }

  /** Schedules every notification again, as at a cold start. */
  rearmAll(): Promise<void> {
    this.armedIds.clear();
    return this.reconcile();
  }

  async listPending(): Promise<ScheduledNotification[]> {
    const pending = await this.mutex.runExclusive(() => this.options.reminders.listPending());
    return pending.sort(compareSoonestFirst);
  }

  /** Resolves once this instance can no longer schedule anything. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.mutex.waitForUnlock();
  }

  private async updateInputs(update: (inputs: PlanInputs) => PlanInputs): Promise<void> {
    const { storage, onError } = this.options;
    await this.mutex
      .runExclusive(async () => {
        if (this.isStopped) return;
        const inputs = update(
          (await storage.read<PlanInputs>(PLAN_INPUTS_KEY)) ?? EMPTY_PLAN_INPUTS,
        );
        await storage.write(PLAN_INPUTS_KEY, inputs);
        await this.applyPlan(inputs);
      })
      .catch(onError);
  }

  private async applyPlan(inputs: PlanInputs): Promise<void> {
    const { reminders, storage, onError } = this.options;
    const hasOverdueSummary = (await storage.read<boolean>(OVERDUE_SUMMARY_KEY)) ?? false;
    const now = new Date();
    const planAt = (time: Date): ScheduledNotification[] =>
      planNotifications(inputs, { now: time, capacity: reminders.capacity, hasOverdueSummary });
    const plan = planAt(now);
    // Without exact alarms, Android delivers up to an hour late. Those must not be cancelled.
    const awaitingDelivery = planAt(subHours(now, 1)).filter(({ at }) => at <= now);
    const pending = (await reminders.listPending()).filter(({ id }) => id !== TEST_NOTIFICATION_ID);

    const plannedFingerprints = new Set([...plan, ...awaitingDelivery].map(getFingerprint));
    for (const notification of pending) {
      if (!plannedFingerprints.has(getFingerprint(notification)))
        await reminders.cancel(notification.id);
    }
    if ((await reminders.permission()) !== 'granted') return;

    const pendingFingerprints = new Set(pending.map(getFingerprint));
    for (const notification of plan) {
      const { id, at, title, body, link } = notification;
      if (this.armedIds.has(id) && pendingFingerprints.has(getFingerprint(notification))) continue;
      await reminders
        .schedule(at, title, body, { id, link })
        .then(() => this.armedIds.add(id), onError);
    }
  }
}
