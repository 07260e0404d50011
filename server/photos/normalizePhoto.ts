import sharp from 'sharp';
import { MAX_PHOTO_SIDE_PX } from '@domain/horse';
import { HttpError, ValidationError } from '../errors';

const MAX_PIXEL_COUNT = 25_000_000;

// Uploads are untrusted, so only these three decoders may run. By default SVG and others can.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No image is processed twice, so the cache would only hold memory.
sharp.cache(false);

export function rejectInvalidPhoto(): never {
  throw new ValidationError({ photo: 'Choose a JPEG, PNG or WebP photo.' });
}

/** Returns an upright JPEG of at most MAX_PHOTO_SIDE_PX, without metadata such as GPS. */
export async function normalizePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) rejectInvalidPhoto();
  // metadata() reads only the header, so the pixel limit is checked before any decoding.
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectInvalidPhoto);
  if (width * height > MAX_PIXEL_COUNT)
    throw new HttpError(413, 'That photo is larger than 25 megapixels.');

  return image
    .autoOrient()
    .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(rejectInvalidPhoto);
}
