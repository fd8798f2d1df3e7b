import { addCatalogues } from '@/i18n';
import cashbookAr from './ar/cashbook';
import deliveriesAr from './ar/deliveries';
import manageAr from './ar/manage';
import valuesAr from './ar/values';
import staffAr from './ar/staff';
import staffOrderAr from './ar/staffOrder';
import cashbookEn from './en/cashbook';
import deliveriesEn from './en/deliveries';
import manageEn from './en/manage';
import valuesEn from './en/values';
import staffEn from './en/staff';
import staffOrderEn from './en/staffOrder';
import './laterCatalogues';

/** What only the staff's screens say. */
export const staffCatalogues = {
  ar: {
    cashbook: cashbookAr,
    deliveries: deliveriesAr,
    manage: manageAr,
    values: valuesAr,
    staff: staffAr,
    staffOrder: staffOrderAr,
  },
  en: {
    cashbook: cashbookEn,
    deliveries: deliveriesEn,
    manage: manageEn,
    values: valuesEn,
    staff: staffEn,
    staffOrder: staffOrderEn,
  },
};

addCatalogues(staffCatalogues);
