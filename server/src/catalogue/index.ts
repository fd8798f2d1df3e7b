import type { Routes } from '../http';
import type { Shop } from '../shop';
import { browsingRoutes } from './routes';
import { collectionRoutes } from './staff/collections';
import { flashSaleRoutes } from './staff/flashSales';
import { productRoutes } from './staff/products';
import { variantRoutes } from './staff/variants';

export { type Catalogue, openCatalogue } from './catalogue';
export { type VariantForSale, variantsForSale } from './forSale';
export { announceStartedSales } from './staff/flashSales';
export { moveLockedStock, moveStock } from './stock';

export const catalogueRoutes: Routes = (api, shop) => {
  for (const routes of [
    browsingRoutes,
    productRoutes,
    variantRoutes,
    flashSaleRoutes,
    collectionRoutes,
  ]) {
    routes(api, shop);
  }
};

/** Brings the copy up to date after a read of the database failed. */
export const repairCatalogue = ({ catalogue }: Shop) => catalogue.retryFailed();
