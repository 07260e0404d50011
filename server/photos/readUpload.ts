import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { HttpError } from '../errors';
import { rejectInvalidPhoto } from './normalizePhoto';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

const parseMultipart = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } }).single('photo'),
);

/** Returns the content of the multipart field `photo`. */
export async function readPhotoUpload(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new HttpError(413, 'That photo is larger than 5 MB.');
    }
    rejectInvalidPhoto();
  }
  return request.file?.buffer ?? rejectInvalidPhoto();
}
