import type { AddressCopy } from './api/orders';
import { addDays, damascusDay } from './time';

/** Pieces made to order take months; a day beyond that is a slip. */
const FURTHEST_DAYS = 180;

/** The Damascus days that a delivery can be planned for. */
export function deliveryDays(at: number) {
  const earliest = damascusDay(at);
  return { earliest, latest: addDays(earliest, FURTHEST_DAYS) };
}

/** Oldest order first, so the governorate that has waited longest leads too. */
export function byGovernorate<Order extends { address: AddressCopy | null; createdAt: string }>(
  orders: readonly Order[],
) {
  type Stop = { order: Order; address: AddressCopy };
  const rounds = new Map<string, { address: AddressCopy; stops: Stop[] }>();
  for (const order of [...orders].sort((a, b) => a.createdAt.localeCompare(b.createdAt))) {
    const { address } = order;
    if (!address) continue;
    const round = rounds.get(address.governorateId) ?? { address, stops: [] };
    round.stops.push({ order, address });
    rounds.set(address.governorateId, round);
  }
  return [...rounds.values()];
}
