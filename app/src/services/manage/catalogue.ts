// Staff's changes to the catalogue and the showrooms. A form passes its own `Writer`.

import type {
  collectionPatch,
  flashSaleInput,
  productInput,
  productPatch,
  StaffProduct,
  StaffVariant,
  VariantInput,
  variantPatch,
} from '@showroom/domain/api/manage-catalogue';
import type { showroomInput, showroomPatch } from '@showroom/domain/api/shop';
import type * as z from 'zod';

import { api, failedWith } from '../api';
import { useWrite, type Writer } from './writes';

export const addProduct = (send: Writer, product: z.input<typeof productInput>) =>
  send.post<StaffProduct>('/staff/products', product);

export const changeProduct = (send: Writer, id: string, patch: z.input<typeof productPatch>) =>
  send.patch<StaffProduct>(`/staff/products/${id}`, patch);

export const useArchiveProduct = (id: string) =>
  useWrite((send, archived: boolean) => changeProduct(send, id, { archived }));

/** Works on the list as it is now, which a colleague may have changed. */
export const useMatchingPieces = (id: string) =>
  useWrite(async (send, { add, remove }: { add?: string; remove?: string }) => {
    const { related } = await api.get<StaffProduct>(`/staff/products/${id}`);
    const kept = related.map((piece) => piece.id).filter((pieceId) => pieceId !== remove);
    return changeProduct(send, id, { relatedIds: add ? [...kept, add] : kept });
  });

export const addVariant = (send: Writer, productId: string, variant: VariantInput) =>
  send.post<StaffProduct>(`/staff/products/${productId}/variants`, variant);

export const useAddVariants = (productId: string) =>
  useWrite((send, variants: VariantInput[]) =>
    send.post<StaffProduct>(`/staff/products/${productId}/variants/batch`, { variants }),
  );

export const changeVariant = (send: Writer, id: string, patch: z.input<typeof variantPatch>) =>
  send.patch<StaffVariant>(`/staff/variants/${id}`, patch);

export const addFlashSale = (send: Writer, sale: z.input<typeof flashSaleInput>) =>
  send.post('/staff/flash-sales', sale);

export const useEndFlashSale = () =>
  useWrite((send, id: string) =>
    send.delete(`/staff/flash-sales/${id}`).catch((error: unknown) => {
      // Ended by a colleague, or by a tap whose reply was lost.
      if (!failedWith(error, 'not_found')) throw error;
    }),
  );

export const changeCollection = (
  send: Writer,
  id: string,
  patch: z.input<typeof collectionPatch>,
) => send.patch(`/staff/collections/${id}`, patch);

export const addShowroom = (send: Writer, showroom: z.input<typeof showroomInput>) =>
  send.post('/staff/showrooms', showroom);

export const changeShowroom = (send: Writer, id: string, patch: z.input<typeof showroomPatch>) =>
  send.patch(`/staff/showrooms/${id}`, patch);
