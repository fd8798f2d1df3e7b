import type { Routes } from '../http';
import type { WithCatalogue } from './catalogue';
import { browsingRoutes } from './routes';
import { collectionRoutes } from './staff/collections';
import { flashSaleRoutes } from './staff/flashSales';
import { productRoutes } from './staff/products';
import { variantRoutes } from './staff/variants';
import { valueRoutes } from './valueRoutes';

export { alertPriceDrops } from './alerts';
export { type Catalogue, openCatalogue, type WithCatalogue } from './catalogue';
export { type VariantForSale, variantsForSale } from './forSale';
export { announceStartedSales } from './staff/flashSales';
export { ValueLists } from './valueLists';
export { HELD, IS_HELD, unitColumns } from './held';
export { lockVariants, moveLockedStock, moveShelf, moveStock } from './stock';

export const catalogueRoutes: Routes<WithCatalogue> = (api, shop) => {
  for (const routes of [
    browsingRoutes,
    productRoutes,
    variantRoutes,
    flashSaleRoutes,
    collectionRoutes,
    valueRoutes,
  ]) {
    routes(api, shop);
  }
};

/** Brings the copy up to date after a read of the database failed. */
export const repairCatalogue = ({ catalogue }: WithCatalogue) => catalogue.retryFailed();
