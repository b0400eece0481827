import {REVIEW_STATUSES, reviewSchema} from '@fragrance-shop/rules';
import {z} from 'zod';
import {PUBLIC, STAFF} from '../platform/authentication.js';
import {pageQuery} from '../platform/paging.js';
import {idParams} from '../platform/requests.js';
import {write, writeAs} from '../platform/write.js';
import {
  listForModeration,
  listPublished,
  moderateReview,
  readOwnReview,
  writeReview,
} from './reviews.js';

const status = z.enum(REVIEW_STATUSES);

export function reviewRoutes(app, shop) {
  app.get(
    '/products/:id/reviews',
    {
      config: PUBLIC,
      schema: {
        summary: 'Published reviews, newest first',
        params: idParams(),
        querystring: pageQuery(),
      },
    },
    ({params, query}) => listPublished(shop.db, params.id, query),
  );

  app.get(
    '/products/:id/reviews/mine',
    {
      schema: {
        summary: "The caller's review, or whether they may write one",
        params: idParams(),
      },
    },
    ({user, params}) => readOwnReview(shop.db, user.id, params.id),
  );

  app.post(
    '/reviews',
    {schema: {summary: 'Review a delivered bottle', body: reviewSchema}},
    ({user, body}) =>
      writeAs(shop, user.id, (tx, author) => writeReview(tx, author, body)),
  );

  app.patch(
    '/reviews/:id',
    {
      config: STAFF,
      schema: {
        summary: 'Publish or hide a review',
        params: idParams(),
        body: z.object({status}),
      },
    },
    ({params, body}) =>
      write(shop, tx => moderateReview(tx, params.id, body.status)),
  );

  app.get(
    '/admin/reviews',
    {
      config: STAFF,
      schema: {
        summary: 'Reviews by status',
        querystring: pageQuery({status: status.default('pending')}),
      },
    },
    ({query}) => listForModeration(shop.db, query),
  );
}
