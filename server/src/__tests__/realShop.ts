import { findOrAddUser, setRole } from '../accounts';
import { photo } from './buying';
import { clientOf, OWNER_PHONE, signInAt } from './client';

export const RUG = 'RUG-1';
const RUG_CENTS = 12_550;
export const RUG_STOCK = 9000;

/** What `buying.ts` needs of a shop, learnt over HTTP alone. */
export function counterOf(url, staff) {
  const anyone = clientOf(url);
  async function variant(sku) {
    const [product] = (await staff.get(`/staff/products?q=${sku}`)).items;
    const { variants } = await anyone.get(`/products/${product.id}`);
    return { ...variants.find((one) => one.sku === sku), productId: product.id };
  }
  return { url, anyone, staff, variant, stockOf: async (sku) => (await variant(sku)).stock };
}

/** Sets an empty real shop up as its owner would: a showroom, an account to pay and one rug. */
export async function furnish(url, codeFor) {
  const staff = await signInAt(url, OWNER_PHONE, {}, codeFor);
  await staff.post('/staff/showrooms', {
    nameAr: 'الصالة',
    addressAr: 'حمص، "الشارع" الأول\nالطابق \\ ٢',
    lat: 34.7324273,
    lng: 36.7136959,
    hours: {},
    phone: '+963312345678',
  });
  const account = { holder: 'الصالة', accountNumber: '0000 1111', active: true };
  await staff.put('/staff/payment-accounts/sham_cash', account);
  const product = { code: 'RUG', department: 'rugs', category: 'سجاد', nameAr: 'سجادة' };
  const { id } = await staff.post('/staff/products', product);
  await staff.post(`/staff/products/${id}/variants`, {
    sku: RUG,
    colour: 'أحمر',
    sizeLabel: '200×300',
    widthCm: 200,
    lengthCm: 300,
    priceCents: RUG_CENTS,
    stock: RUG_STOCK,
    imageKeys: [(await staff.upload(await photo('#aa2222'))).body.key],
  });
  return counterOf(url, staff);
}

/** The same for a shop that runs in this process. */
export async function furnishHere({ db, url }, codeFor) {
  const owner = await findOrAddUser(db.sql, OWNER_PHONE);
  await db.transaction((tx) => setRole(tx, owner.id, 'owner'));
  return furnish(url, codeFor);
}
