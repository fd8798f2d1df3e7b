import * as contract from '@showroom/domain/api/catalogue';
import { idParams, listOf, pageQuery } from '@showroom/domain/api/fields';
import type { WithCatalogue } from './catalogue';
import type { Routes } from '../http';
import { found } from '../refusal';

export const browsingRoutes: Routes<WithCatalogue> = (api, { catalogue }) => {
  api.get('/home', { schema: { response: { 200: contract.home } } }, () => catalogue.home());

  api.get(
    '/products',
    { schema: { querystring: contract.listingQuery, response: { 200: contract.listing } } },
    ({ query }) => catalogue.list(query),
  );

  api.get(
    '/products/:id',
    { schema: { params: idParams, response: { 200: contract.product } } },
    ({ params }) => found(catalogue.product(params.id), 'Product'),
  );

  api.get(
    '/variants',
    {
      schema: {
        querystring: contract.variantsQuery,
        response: { 200: listOf(contract.variantSummary) },
      },
    },
    ({ query }) => ({ items: query.id.flatMap((id) => catalogue.summaryOf(id) ?? []) }),
  );

  api.get(
    '/offers',
    { schema: { querystring: pageQuery, response: { 200: contract.offers } } },
    ({ query }) => catalogue.offers(query),
  );
};
