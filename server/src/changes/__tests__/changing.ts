/** Swaps `qty` units of the order's first line for a SKU, and keeps the rest. */
export async function swap(shop, { lines: [line] }, sku, qty) {
  const variantId = (await shop.variant(sku)).id;
  return {
    lines: [
      { lineId: line.id, qty: line.qty - qty },
      { lineId: line.id, qty, variantId },
    ],
  };
}

/** A wish with the total that its quote gives. */
export async function quoted(order, wish, as = order.buyer) {
  const { totalCents } = await as.post(`${order.path}/change/quote`, wish);
  return { ...wish, expectedTotalCents: totalCents };
}
