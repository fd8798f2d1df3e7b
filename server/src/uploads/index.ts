import { upload } from '@showroom/domain/api/shop';
import { forUploader, uploadedFile, type Routes } from '../http';
import { storeUpload } from '../media';
import { withinAllowance } from './allowance';

export const uploadRoutes: Routes = (api, shop) => {
  api.post(
    '/media',
    {
      config: forUploader,
      schema: { consumes: ['multipart/form-data'], response: { 201: upload } },
    },
    async (request, reply) => {
      const key = await withinAllowance(shop.db, request, async (uploadedFor) => {
        const { bytes } = await uploadedFile(request);
        return storeUpload(shop, bytes, { uploadedBy: request.viewer.user?.id, uploadedFor });
      });
      return reply.code(201).send({ key });
    },
  );
};
