import type { WithCatalogue } from '../catalogue';
import type { Routes } from '../http';
import type { WithMode } from '../sms';
import { governorateRoutes } from './governorates';
import { paymentAccountRoutes } from './paymentAccounts';
import { shopInfoRoutes } from './shopInfo';
import { showroomRoutes } from './showrooms';

export { checkMode, foundShop, modeOf } from './founding';
export { activeGovernorate, type GOVERNORATE_NAMES } from './governorates';
export { activePaymentAccount } from './paymentAccounts';
export { activeShowroom } from './showrooms';

export const settingsRoutes: Routes<WithCatalogue & WithMode> = (api, shop) => {
  for (const routes of [shopInfoRoutes, governorateRoutes, showroomRoutes, paymentAccountRoutes]) {
    routes(api, shop);
  }
};
