import type { checkout, quoteRequest } from '@showroom/domain/api/checkout';
import type { AddressCopy, ShowroomCopy } from '@showroom/domain/api/orders';
import { and, eq } from 'drizzle-orm';
import type * as z from 'zod';
import { addresses, type UserRow } from '../accounts/tables';
import type { Sql } from '../database';
import { invalid } from '../refusal';
import { activeGovernorate, activeShowroom } from '../settings';

export async function chosenAddress<Typed>(
  db: Sql,
  user: Pick<UserRow, 'id'> | null,
  { address, addressId }: { address?: Typed | null; addressId?: string | null },
) {
  if (!addressId) {
    if (!address) throw invalid('address', 'required', 'A delivery needs an address');
    return address;
  }
  const [saved] = user
    ? await db
        .select()
        .from(addresses)
        .where(and(eq(addresses.id, addressId), eq(addresses.userId, user.id)))
    : [];
  if (!saved) throw invalid('addressId', 'unknown', 'No such saved address');
  return saved;
}

export async function deliveryFeeOf(
  db: Sql,
  user: Pick<UserRow, 'id'> | null,
  request: z.output<typeof quoteRequest>,
): Promise<number> {
  if (request.fulfilment === 'pickup') return 0;
  const { governorateId } = await chosenAddress(db, user, request);
  return (await activeGovernorate(db, governorateId, 'address.governorateId')).deliveryFeeCents;
}

/** The order's own copy of where it goes, and what that costs. */
export async function destinationOf(
  db: Sql,
  user: Pick<UserRow, 'id'> | null,
  request: Pick<z.output<typeof checkout>, 'fulfilment' | 'address' | 'addressId' | 'showroomId'>,
): Promise<{
  address: AddressCopy | null;
  showroom: ShowroomCopy | null;
  deliveryFeeCents: number;
}> {
  if (request.fulfilment === 'pickup') {
    if (!request.showroomId) throw invalid('showroomId', 'required', 'A pickup needs a showroom');
    return {
      address: null,
      showroom: await activeShowroom(db, request.showroomId),
      deliveryFeeCents: 0,
    };
  }
  const { governorateId, city, street, details, phone } = await chosenAddress(db, user, request);
  const governorate = await activeGovernorate(db, governorateId, 'address.governorateId');
  return {
    address: {
      governorateId,
      governorateAr: governorate.nameAr,
      governorateEn: governorate.nameEn,
      city,
      street,
      details: details ?? null,
      phone: phone ?? null,
    },
    showroom: null,
    deliveryFeeCents: governorate.deliveryFeeCents,
  };
}
