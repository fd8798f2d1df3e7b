import { mediaKey, queryFlag, queryNumber } from '@showroom/domain/api/fields';
import { upload } from '@showroom/domain/api/shop';
import { HOUR } from '@showroom/domain/time';
import * as z from 'zod';
import { isStaff } from '../accounts/viewer';
import { forAnyone, forUploader, type Routes } from '../http';
import { uploadedFile } from '../http/upload';
import { FOREVER } from '../http/web';
import { limitOf, spendAttempt } from '../limits';
import { found } from '../refusal';
import { visibilityOf } from './ownership';
import { readPicture, storeUpload } from './pictures';

const uploadsByBuyer = limitOf('uploads', 60, HOUR);

export const mediaRoutes: Routes = (api, shop) => {
  api.post(
    '/media',
    {
      config: forUploader,
      schema: { consumes: ['multipart/form-data'], response: { 201: upload } },
    },
    async (request, reply) => {
      const { viewer } = request;
      if (!isStaff(viewer)) {
        const buyer = viewer.user?.id ?? viewer.linkedOrderId ?? String(viewer.tokenOrderIds[0]);
        await shop.db.transaction((tx) => spendAttempt(tx, uploadsByBuyer(buyer)));
      }
      const { bytes } = await uploadedFile(request);
      return reply.code(201).send({ key: await storeUpload(shop, viewer, bytes) });
    },
  );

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
};
