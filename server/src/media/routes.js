import multipart from '@fastify/multipart';
import {LIMITS} from '@fragrance-shop/rules';
import {z} from 'zod';
import {PUBLIC, STAFF} from '../platform/authentication.js';
import {notFound, Refusal} from '../platform/refusal.js';
import {idParams} from '../platform/requests.js';
import {write} from '../platform/write.js';
import {findPhoto, PHOTO_SIZES_PX, preparePhoto, storePhoto} from './photos.js';

const UPLOAD_LIMITS = {
  fileSize: LIMITS.photoBytes,
  files: 1,
  fields: 8,
  fieldSize: 1024,
};

const sizeQuery = z.object({
  size: z.enum(Object.keys(PHOTO_SIZES_PX)).default('large'),
});

async function readUpload(request) {
  let bytes;
  try {
    const part = await request.file();
    bytes = part?.fieldname === 'file' && (await part.toBuffer());
  } catch (error) {
    // Whatever else the parser objects to, no whole photo arrived.
    throw new Refusal(
      error.code === 'FST_REQ_FILE_TOO_LARGE'
        ? 'photo_too_large'
        : 'photo_required',
      'file',
    );
  }
  if (!bytes) {
    throw new Refusal('photo_required', 'file');
  }
  return bytes;
}

// Its own scope, so that no other route accepts multipart bodies.
async function uploadRoute(app, {shop}) {
  await app.register(multipart, {limits: UPLOAD_LIMITS});
  app.post(
    '/media',
    {
      config: STAFF,
      schema: {
        summary: 'Upload a photo in the multipart field "file"',
        consumes: ['multipart/form-data'],
      },
    },
    async request => {
      const photo = await preparePhoto(await readUpload(request));
      await write(shop, tx => storePhoto(tx, photo));
      return {photoKey: photo.key};
    },
  );
}

export function mediaRoutes(app, shop) {
  app.register(uploadRoute, {shop});

  app.get(
    '/media/:key',
    {
      config: PUBLIC,
      compress: false,
      schema: {
        summary: 'A photo, as WebP',
        params: idParams('key'),
        querystring: sizeQuery,
      },
    },
    async ({params, query}, reply) => {
      const photo = await findPhoto(shop.db, params.key, query.size);
      if (!photo) {
        throw notFound();
      }
      reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable');
      return photo.bytes;
    },
  );
}
