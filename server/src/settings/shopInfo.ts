import {
  SETUP_STEPS,
  shopInfo,
  shopPatch,
  shopTerms,
  type ShopInfo,
} from '@showroom/domain/api/shop';
import { PAYMENT_METHODS } from '@showroom/domain/orderSteps';
import { eq } from 'drizzle-orm';
import type { WithCatalogue } from '../catalogue';
import { only, type Sql } from '../database';
import { change, type Routes } from '../http';
import type { WithMode } from '../sms';
import { governorates, paymentAccounts, shopSettings, showrooms } from './tables';

export const shopInfoRoutes: Routes<WithCatalogue & WithMode> = (api, shop) => {
  async function infoOf(db: Sql): Promise<ShopInfo> {
    const { pickups, deliveries, ...identity } = only(
      await db
        .select({
          nameAr: shopSettings.nameAr,
          nameEn: shopSettings.nameEn,
          managementPhone: shopSettings.managementPhone,
          whatsappPhone: shopSettings.whatsappPhone,
          pickups: db.$count(showrooms, eq(showrooms.active, true)),
          deliveries: db.$count(governorates, eq(governorates.active, true)),
        })
        .from(shopSettings),
    );
    const accounts = await db
      .select()
      .from(paymentAccounts)
      .where(eq(paymentAccounts.active, true));
    const ready = {
      products: shop.catalogue.hasProducts(),
      paymentAccount: accounts.length > 0,
      fulfilment: pickups + deliveries > 0,
      managementLine: identity.managementPhone !== null,
    };
    return {
      demo: shop.mode.kind === 'demo',
      ...identity,
      paymentMethods: PAYMENT_METHODS.filter((method) =>
        accounts.some((one) => one.method === method),
      ),
      missing: SETUP_STEPS.filter((step) => !ready[step]),
    };
  }

  const response = { 200: shopInfo };
  api.get('/shop', { schema: { response } }, () => infoOf(shop.db.sql));

  api.get('/shop/terms', { schema: { response: { 200: shopTerms } } }, async () => {
    const { returnTermsAr, returnTermsEn, privacyTermsAr, privacyTermsEn } = only(
      await shop.db.sql.select().from(shopSettings),
    );
    return { returnTermsAr, returnTermsEn, privacyTermsAr, privacyTermsEn };
  });

  api.patch('/staff/shop', { schema: { body: shopPatch, response } }, (request) =>
    change(shop, request, async (tx) => {
      // Naming the key too makes an empty patch a valid statement.
      await tx.update(shopSettings).set({ single: true, ...request.body });
      return infoOf(tx);
    }),
  );
};
