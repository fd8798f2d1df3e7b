import { mediaKey, queryFlag, queryNumber } from '@showroom/domain/api/fields';
import * as z from 'zod';
import { forAnyone, FOREVER, type Routes } from '../http';
import { found } from '../refusal';
import { visibilityOf } from './ownership';
import { readPicture, readPreview } from './pictures';

export const mediaRoutes: Routes = (api, shop) => {
  api.get(
    '/media/:key',
    {
      config: forAnyone,
      schema: {
        params: z.object({ key: mediaKey }),
        querystring: z.object({ w: queryNumber.optional(), framed: queryFlag.optional() }),
      },
    },
    async ({ viewer, params: { key }, query }, reply) => {
      const visibility = found(await visibilityOf(shop.db.sql, viewer, key), 'Picture');
      const bytes = found(await readPicture(shop.files, key, query.w, query.framed), 'Picture');
      return reply
        .header('cache-control', visibility === 'public' ? FOREVER : 'private, no-store')
        .type('image/webp')
        .send(bytes);
    },
  );

  api.get(
    '/media/:key/preview.jpg',
    { config: forAnyone, schema: { params: z.object({ key: mediaKey }) } },
    async ({ viewer, params: { key } }, reply) => {
      const isPublic = (await visibilityOf(shop.db.sql, viewer, key)) === 'public';
      const bytes = found(isPublic ? await readPreview(shop.files, key) : undefined, 'Picture');
      return reply.header('cache-control', FOREVER).type('image/jpeg').send(bytes);
    },
  );
};
