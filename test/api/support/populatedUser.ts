import { buildPhotoUpload, createImage } from '../../support/images';
import { SAMPLE_FIELDS } from '../../support/testUser';
import { createUser } from './sharedServer';

export const COLLECTION_PATHS = Object.keys(SAMPLE_FIELDS) as (keyof typeof SAMPLE_FIELDS)[];

/** Creates a user with a photo and one row in every collection. All rows have the same `id`. */
export async function createPopulatedUser() {
  const user = await createUser();
  const { id } = await user.createHorse();
  for (const path of COLLECTION_PATHS.slice(1)) await user.createRow(path, { id, horseId: id });
  await user.post(
    `/horses/${id}/photo`,
    buildPhotoUpload(await createImage(8, 8).png().toBuffer()),
  );
  return { user, id };
}
