import sharp from 'sharp';

export function createImage(width: number, height: number, background = '#8b4513') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function buildPhotoUpload(content: Buffer, fieldName = 'photo') {
  const form = new FormData();
  form.append(fieldName, new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
