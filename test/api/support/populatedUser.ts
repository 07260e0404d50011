import { SAMPLE_FIELDS } from '../../support/testUser';
import { createUser } from './sharedServer';

export const COLLECTION_PATHS = Object.keys(SAMPLE_FIELDS) as (keyof typeof SAMPLE_FIELDS)[];

/** Creates a user with one row in every collection. All of the rows have the same `id`. */
export async function createPopulatedUser() {
  const user = await createUser();
  const { id } = await user.createHorse();
  for (const path of COLLECTION_PATHS.slice(1)) await user.createRow(path, { id, horseId: id });
  return { user, id };
}
