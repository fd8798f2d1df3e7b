import type { ChangeWish } from '@showroom/domain/api/changes';
import { keepsFee } from '@showroom/domain/orderChange';
import type { Sql } from '../database';
import { chosenAddress, destinationOf, type WholeOrder } from '../orders';
import { invalid } from '../refusal';

export type Place = Pick<WholeOrder, 'fulfilment' | 'address' | 'showroom' | 'deliveryFeeCents'>;

export const namesPlace = ({ fulfilment, address, addressId, showroomId }: ChangeWish) =>
  Boolean(fulfilment ?? address ?? addressId ?? showroomId);

/** Where the order goes after the change. `account` is whose saved addresses may be named. */
export async function placeAfter(
  db: Sql,
  order: WholeOrder,
  account: { id: string } | null,
  wish: ChangeWish,
): Promise<Place> {
  const { address, showroom, deliveryFeeCents } = order;
  const { fulfilment = order.fulfilment } = wish;
  const toAddress = wish.address ?? wish.addressId;
  const [named, other] =
    fulfilment === 'pickup' ? [wish.showroomId, toAddress] : [toAddress, wish.showroomId];
  if (other && !named && !wish.fulfilment) {
    throw invalid(
      'fulfilment',
      'required',
      `This order is a ${fulfilment}: name the fulfilment too`,
    );
  }

  // What stays needs no second look: the shop may have closed it to new orders since.
  const unchanged = { fulfilment, address, showroom, deliveryFeeCents };
  if (fulfilment === order.fulfilment && (!named || named === showroom?.id)) return unchanged;
  if (fulfilment === 'delivery' && address) {
    const {
      governorateId,
      city,
      street,
      details = null,
      phone = null,
    } = await chosenAddress(db, account, wish);
    if (keepsFee(order, governorateId)) {
      return { ...unchanged, address: { ...address, city, street, details, phone } };
    }
  }
  return { fulfilment, ...(await destinationOf(db, account, { ...wish, fulfilment })) };
}
