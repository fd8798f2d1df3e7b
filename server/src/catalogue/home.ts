import type { Home } from '@showroom/domain/api/catalogue';
import { DEPARTMENTS, type Department } from '@showroom/domain/labels';
import type { Cover, ShownProduct } from './shown';

const MOST_CATEGORIES = 12;
const NO_PICTURE = { imageKey: null, blurhash: null };

export type HomeTiles = Omit<Home, 'flashSales' | 'newest'>;

/** In a room a rug lies under furniture, and its tile would look like furniture's. */
const coverFor = (department: Department): Cover => (department === 'rugs' ? 'studio' : 'room');

function groupedBy(products: ShownProduct[], keyOf: (product: ShownProduct) => string | undefined) {
  const groups = new Map<string, [ShownProduct, ...ShownProduct[]]>();
  for (const product of products) {
    const key = keyOf(product);
    if (key !== undefined && !groups.get(key)?.push(product)) groups.set(key, [product]);
  }
  return [...groups.values()];
}

/**
 * The pictures of the first screen. Each shows its group's oldest product that is not on the screen
 * already: the same piece twice looks like a mistake, so it is used only for want of another.
 */
export function homeTiles(all: ShownProduct[]): HomeTiles {
  const products = all.filter(({ isListed }) => isListed);
  const shown: ShownProduct[] = [];
  function pictureOf(group: ShownProduct[], cover: Cover, suits?: (one: ShownProduct) => boolean) {
    const pictured = group.filter((product) => product.cover(cover).imageKey);
    const fresh = (product: ShownProduct) => !shown.includes(product);
    const product =
      pictured.find((one) => fresh(one) && suits?.(one)) ?? pictured.find(fresh) ?? pictured[0];
    if (product) shown.push(product);
    return product?.cover(cover) ?? NO_PICTURE;
  }

  const hero = pictureOf(products, 'room', ({ hasRoomPhoto }) => hasRoomPhoto);
  const heroCategory = shown[0]?.stored.category;
  const departments = DEPARTMENTS.map((key) => {
    const group = products.filter(({ stored }) => stored.department === key);
    const picture = pictureOf(
      group,
      coverFor(key),
      ({ stored }) => stored.category !== heroCategory,
    );
    return { key, count: group.length, ...picture };
  });
  const categories = groupedBy(products, ({ stored }) => stored.category)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_CATEGORIES)
    .map((group) => ({
      name: group[0].stored.category,
      count: group.length,
      ...pictureOf(group, 'studio'),
    }));
  const featured = products.filter(({ stored }) => stored.collection?.featured);
  const collections = groupedBy(featured, ({ stored }) => stored.collection?.id).flatMap(
    (group) => {
      const { collection } = group[0].stored;
      if (!collection) return [];
      const { id, department, nameAr, nameEn } = collection;
      return { id, department, nameAr, nameEn, ...pictureOf(group, coverFor(department)) };
    },
  );
  return { hero, departments, categories, collections };
}

/** Whether a product's change leaves the tiles as they are, as an order does. */
export function tilesTheSame(before: ShownProduct, after: ShownProduct): boolean {
  const facts = (product: ShownProduct) => {
    const { department, category, collection } = product.stored;
    const covers = [product.cover('room'), product.cover('studio'), product.hasRoomPhoto];
    return JSON.stringify([product.isListed, department, category, collection, covers]);
  };
  return facts(before) === facts(after);
}
