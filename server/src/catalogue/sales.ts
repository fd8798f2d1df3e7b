import type { Sale } from '@showroom/domain/price';
import { sql } from 'drizzle-orm';
import { flashSales, variants } from './tables';

/** A column of a query on variants: the sales running or to come at its `now` argument. */
export const salesOfVariant = sql<Sale[]>`(
  select coalesce(json_agg(json_build_object(
    'salePriceCents', ${flashSales.salePriceCents},
    'startsAt', (extract(epoch from ${flashSales.startsAt}) * 1000)::bigint,
    'endsAt', (extract(epoch from ${flashSales.endsAt}) * 1000)::bigint
  )), '[]')
  from ${flashSales}
  where ${flashSales.variantId} = ${variants.id} and ${flashSales.endsAt} > ${sql.placeholder('now')}
)`;
