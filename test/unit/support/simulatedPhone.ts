import { QueryClient } from '@tanstack/react-query';
import { NotificationReconciler } from '@/lib/notifications/reconciler';
import { createRowWriter } from '@/lib/rowWriter';
import type { Collection } from '@domain/collection';
import { MemoryReminders } from '../../../dev/standIns/memoryReminders';
import { FakeApi } from '../../fake/fakeApi';

/** The real reconciler and row writer, over in-memory storage, notifications and API. */
export class SimulatedPhone {
  readonly api: FakeApi;
  readonly reminders = new MemoryReminders('granted');
  reconciler!: NotificationReconciler;
  private readonly storedValues = new Map();
  private readonly runs: Promise<void>[] = [];
  private readonly sendRequest;

  constructor(server: FakeApi, token: string) {
    this.api = new FakeApi(server.routes);
    this.sendRequest = (request) => this.api.sendRequest({ ...request, token });
    this.restart();
  }

  restart() {
    const storage: any = {
      read: async (key) => this.storedValues.get(key),
      write: async (key, value) => this.storedValues.set(key, value),
    };
    const { reminders, sendRequest } = this;
    this.reconciler = new NotificationReconciler({
      reminders,
      storage,
      sendRequest,
      onError: (error) => {
        throw error;
      },
    });
  }

  createWriter(collection: Collection) {
    const notifications: any = {
      reconcile: (changes) => this.runs.push(this.reconciler.reconcile(changes)),
    };
    return createRowWriter(
      { sendRequest: this.sendRequest, notifications },
      new QueryClient(),
      collection,
    );
  }

  /** Waits for the runs that writes have started. */
  async listPending() {
    await Promise.all(this.runs.splice(0));
    return this.reconciler.listPending();
  }
}
