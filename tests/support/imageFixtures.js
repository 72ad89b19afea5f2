import sharp from 'sharp';

/** Returns a sharp pipeline of a white image whose top-left corner is black. */
export function createImage({ width = 640, height = 480 } = {}) {
  const corner = { create: { width: 64, height: 64, channels: 3, background: 'black' } };
  return sharp(corner).extend({ right: width - 64, bottom: height - 64, background: 'white' });
}

/** Returns the multipart body of `POST /media`. `bytes` defaults to a small JPEG. */
export async function createPhotoForm({ bytes, purpose = 'meal', ...fields } = {}) {
  const form = new FormData();
  const content = bytes ?? (await createImage().jpeg().toBuffer());
  form.set('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  for (const [name, value] of Object.entries({ purpose, ...fields })) form.set(name, value);
  return form;
}

/** Uploads a photo as `account` (the result of `signIn`) and returns its key. */
export async function uploadPhoto(account, fields) {
  const { status, body } = await account.request('POST', '/media', await createPhotoForm(fields));
  if (status !== 200) throw new Error(`POST /media returned ${status}: ${body.error.code}`);
  return body.photoKey;
}
