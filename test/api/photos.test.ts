import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { buildPhotoUpload, createImage } from '../support/images';
import type { TestUser } from '../support/testUser';
import { createUser, queryDatabase } from './support/sharedServer';

let user: TestUser;
let horsePath: string;

beforeEach(async () => {
  user = await createUser();
  horsePath = `/horses/${(await user.createHorse()).id}`;
});

const createSmallPng = () => createImage(40, 30).png().toBuffer();
const uploadPhoto = (content: Buffer, fieldName?: string) =>
  user.post(`${horsePath}/photo`, buildPhotoUpload(content, fieldName));
const downloadPhoto = async () => sharp((await user.get(`${horsePath}/photo`)).body);
const listStoredPhotos = () =>
  queryDatabase('SELECT FROM horse_photos WHERE owner_id = $1', [user.profile.id]);

/** Rewrites the width, height and checksum of the IHDR chunk. */
async function createPngWithHugeHeader() {
  const png = await createSmallPng();
  png.writeUInt32BE(60_000, 16);
  png.writeUInt32BE(60_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test.each(['jpeg', 'png', 'webp'] as const)(
  'a large %s is stored as a 1024 px JPEG',
  async (format) => {
    await uploadPhoto(await createImage(2048, 1000).toFormat(format).toBuffer());

    expect(await (await downloadPhoto()).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1024,
      height: 500,
    });
  },
);

test('a rotated photo is stored upright and without metadata', async () => {
  await uploadPhoto(await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer());

  const { width, height, exif } = await (await downloadPhoto()).metadata();

  expect({ width, height, exif }).toEqual({ width: 30, height: 40, exif: undefined });
});

test('transparency becomes white', async () => {
  await uploadPhoto(await createImage(8, 8, '#00000000').png().toBuffer());

  expect((await (await downloadPhoto()).raw().toBuffer())[0]).toBe(255);
});

test('a replacement gets a new photoFileId', async () => {
  const first = await uploadPhoto(await createSmallPng());
  const second = await uploadPhoto(await createSmallPng());

  expect(second.body.photoFileId).not.toBe(first.body.photoFileId);
});

test('editing the horse keeps its photo', async () => {
  const { photoFileId } = (await uploadPhoto(await createSmallPng())).body;

  expect((await user.patch(horsePath, { name: 'Fern', photoFileId: null })).body.photoFileId).toBe(
    photoFileId,
  );
});

test.each([
  ['the horse', ''],
  ['the photo', '/photo'],
])('after a replacement, deleting %s leaves no image stored', async (_name, suffix) => {
  await uploadPhoto(await createSmallPng());
  await uploadPhoto(await createSmallPng());

  await user.delete(horsePath + suffix);

  expect(await listStoredPhotos()).toEqual([]);
});

test.each([
  ['an empty file', 422, async () => Buffer.alloc(0)],
  ['text', 422, async () => Buffer.from('not an image')],
  [
    'an SVG',
    422,
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a truncated PNG', 422, async () => (await createSmallPng()).subarray(0, 70)],
  ['a file over 5 MB', 413, async () => Buffer.alloc(6_000_000)],
  ['a small file with enormous dimensions', 413, createPngWithHugeHeader],
])('%s returns %i', async (_name, expectedStatus, createContent) => {
  expect((await uploadPhoto(await createContent())).status).toBe(expectedStatus);
});

test('a file in another field returns 422', async () => {
  expect((await uploadPhoto(await createSmallPng(), 'picture')).status).toBe(422);
});
