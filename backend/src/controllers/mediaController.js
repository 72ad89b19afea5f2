import { z } from '@hono/zod-openapi';
import { photoPurpose } from '../database/schema/media.js';
import { readPhoto, storePhoto } from '../handlers/mediaHandlers.js';
import { processUpload } from '../http/processUpload.js';
import { binarySchema, uuidSchema } from './commonSchemas.js';

const UPLOAD_PHOTO_ROUTE = {
  method: 'post',
  path: '/media',
  summary: 'Store a photo',
  form: z.object({ purpose: z.enum(photoPurpose.enumValues), photoKey: uuidSchema.optional() }),
  reply: z.object({ photoKey: uuidSchema }),
  errorCodes: ['invalid_image', 'image_too_large', 'storage_full', 'media_unavailable'],
};

const READ_PHOTO_ROUTE = {
  method: 'get',
  path: '/media/{photoKey}',
  summary: "Read an own photo, or a linked client's meal photo",
  params: z.object({ photoKey: uuidSchema }),
  query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
  reply: binarySchema,
  replyType: 'image/jpeg',
  errorCodes: ['media_unavailable'],
};

/** Adds the routes under /media. */
export function addMediaRoutes(addRoute, dependencies) {
  addRoute(UPLOAD_PHOTO_ROUTE, async (context) => {
    const photoKey = await processUpload(context, UPLOAD_PHOTO_ROUTE, ({ fields, filePaths }) =>
      storePhoto(dependencies, context.get('session').userId, {
        ...fields,
        filePath: filePaths[0],
      }),
    );
    return context.json({ photoKey });
  });

  addRoute(READ_PHOTO_ROUTE, async (context) => {
    const query = { ...context.req.valid('param'), ...context.req.valid('query') };
    const bytes = await readPhoto(dependencies, context.get('session').userId, query);
    return context.body(bytes, 200, { 'Content-Type': READ_PHOTO_ROUTE.replyType });
  });
}
