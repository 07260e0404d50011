import { DRAFT_KEY_PREFIX } from '@/constants/storageKeys';
import type { SendRequest } from '@/types/apiClient';
import { compareKeys, type Collection } from '@domain/collection';
import type { Instant } from '@domain/days';
import { healthRecordCollection } from '@domain/healthRecord';
import { trainingSessionCollection } from '@domain/trainingSession';
import type { JsonStorage } from './storage';

const DRAFT_COLLECTIONS = { health: healthRecordCollection, training: trainingSessionCollection };

export type DraftKind = keyof typeof DRAFT_COLLECTIONS;

/** The input of a new entry's form. It is never sent unless the user saves it. */
export interface Draft {
  /** The id that the row has, or will have, on the server. */
  id: string;
  kind: DraftKind;
  values: { horseId?: string; date?: string | null };
  /** True once Save was pressed, from which point the row may exist. */
  wasSubmitted: boolean;
  updatedAt: Instant;
}

export async function listDrafts(storage: JsonStorage): Promise<Draft[]> {
  const drafts = await storage.readAll<Draft>(DRAFT_KEY_PREFIX);
  return drafts.sort((first, second) => compareKeys(second.updatedAt, first.updatedAt));
}

export function readDraft(storage: JsonStorage, id: string): Promise<Draft | undefined> {
  return storage.read(DRAFT_KEY_PREFIX + id);
}

export function writeDraft(storage: JsonStorage, draft: Omit<Draft, 'updatedAt'>): Promise<void> {
  return storage.write(DRAFT_KEY_PREFIX + draft.id, {
    ...draft,
    updatedAt: new Date().toISOString(),
  });
}

export function removeDraft(storage: JsonStorage, id: string): Promise<void> {
  return storage.remove(DRAFT_KEY_PREFIX + id);
}

/** True if the server holds exactly the draft's values, as it does after a lost response. */
export async function isDraftSaved(sendRequest: SendRequest, draft: Draft): Promise<boolean> {
  const { path, fieldsSchema }: Collection = DRAFT_COLLECTIONS[draft.kind];
  const fields = fieldsSchema.safeParse(draft.values).data;
  if (!fields) return false;

  const row = await sendRequest({ method: 'GET', path: `${path}/${draft.id}` }).catch(() => null);
  return JSON.stringify(fieldsSchema.safeParse(row).data) === JSON.stringify(fields);
}
