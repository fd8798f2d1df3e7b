import { addCatalogues } from '@/i18n';
import accessAr from './ar/access';
import accountAr from './ar/account';
import cartAr from './ar/cart';
import changesAr from './ar/changes';
import checkoutAr from './ar/checkout';
import ordersAr from './ar/orders';
import paymentAr from './ar/payment';
import reasonsAr from './ar/reasons';
import trackingAr from './ar/tracking';
import accessEn from './en/access';
import accountEn from './en/account';
import cartEn from './en/cart';
import changesEn from './en/changes';
import checkoutEn from './en/checkout';
import ordersEn from './en/orders';
import paymentEn from './en/payment';
import reasonsEn from './en/reasons';
import trackingEn from './en/tracking';
import './productCatalogues';

/** Imported by the modules that hold the later screens, so the web's first bundle stays small. */
export const laterCatalogues = {
  ar: {
    access: accessAr,
    account: accountAr,
    cart: cartAr,
    changes: changesAr,
    checkout: checkoutAr,
    orders: ordersAr,
    payment: paymentAr,
    reasons: reasonsAr,
    tracking: trackingAr,
  },
  en: {
    access: accessEn,
    account: accountEn,
    cart: cartEn,
    changes: changesEn,
    checkout: checkoutEn,
    orders: ordersEn,
    payment: paymentEn,
    reasons: reasonsEn,
    tracking: trackingEn,
  },
};

addCatalogues(laterCatalogues);
