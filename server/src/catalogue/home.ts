import type { Home } from '@showroom/domain/api/catalogue';
import { DEPARTMENTS } from '@showroom/domain/labels';
import type { ShownProduct } from './shown';

/** The department and featured collection tiles, each showing its oldest product with a picture. */
export function homeTiles(products: ShownProduct[]): Pick<Home, 'departments' | 'collections'> {
  const departments: Home['departments'] = DEPARTMENTS.map((key) => ({
    key,
    count: 0,
    imageKey: null,
    blurhash: null,
  }));
  const collections = new Map<string, Home['collections'][number]>();

  for (const product of products) {
    const { department, collection } = product.stored;
    const tile = departments.find(({ key }) => key === department);
    if (!product.isListed || !tile) continue;
    tile.count++;
    if (tile.imageKey === null) Object.assign(tile, product.cover());
    if (!collection?.featured) continue;

    const shown = collections.get(collection.id);
    // The same room twice on one screen looks like a mistake, so it is used only for want of another.
    if (shown?.imageKey && shown.imageKey !== tile.imageKey) continue;
    const { featured, ...names } = collection;
    const cover = product.cover();
    if (!shown || cover.imageKey) collections.set(collection.id, { ...names, ...cover });
  }
  return { departments, collections: [...collections.values()] };
}

/** Whether a product's change leaves the tiles as they are, as an order does. */
export function tilesTheSame(before: ShownProduct, after: ShownProduct): boolean {
  const facts = (product: ShownProduct) => {
    const { department, collection } = product.stored;
    return JSON.stringify([product.isListed, department, collection, product.cover()]);
  };
  return facts(before) === facts(after);
}
