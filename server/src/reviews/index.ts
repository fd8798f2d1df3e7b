import { review, reviewInput, reviews } from '@showroom/domain/api/account';
import { done, idParams, pageQuery } from '@showroom/domain/api/fields';
import { change, forAccount, forAnyone, OK, type Routes } from '../http';
import { accountOf } from '../viewer';
import { addReview, hideReview, reviewsOf } from './reviews';

export const reviewRoutes: Routes = (api, shop) => {
  api.get(
    '/products/:id/reviews',
    {
      config: forAnyone,
      schema: { params: idParams, querystring: pageQuery, response: { 200: reviews } },
    },
    ({ params, viewer, query }) => reviewsOf(shop.db.sql, params.id, viewer.user, query),
  );

  api.post(
    '/products/:id/reviews',
    {
      config: forAccount,
      schema: { params: idParams, body: reviewInput, response: { 201: review } },
    },
    async (request, reply) => {
      const added = await change(shop, request, (tx) =>
        addReview(tx, accountOf(request), request.params.id, request.body),
      );
      return reply.code(201).send(added);
    },
  );

  api.post(
    '/staff/reviews/:id/hide',
    { schema: { params: idParams, response: { 200: done } } },
    (request) => change(shop, request, (tx) => hideReview(tx, request.params.id).then(() => OK)),
  );
};
