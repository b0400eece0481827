import {randomUUID} from 'node:crypto';
import {countRating, getProductRow} from '../catalogue/products.js';
import {toRating} from '../catalogue/rows.js';
import {readCatalogue} from '../catalogue/snapshot.js';
import {hasReceivedBottle} from '../orders/deliveredBottles.js';
import {readPage} from '../platform/paging.js';
import {notFound, Refusal} from '../platform/refusal.js';

const toReview = ({seq, ...review}) => review;
const toPublicReview = ({seq, userId, ...review}) => review;

const reviewsWhere = (db, conditions) =>
  db
    .selectFrom('reviews')
    .selectAll()
    .where(eb => eb.and(conditions));

export async function listPublished(db, productId, page) {
  const summary = toRating(await getProductRow(db, productId));
  return {
    summary,
    ...(await readPage(
      reviewsWhere(db, {productId, status: 'published'}),
      page,
      {toItem: toPublicReview},
    )),
  };
}

export async function readOwnReview(db, userId, productId) {
  const row = await reviewsWhere(db, {userId, productId}).executeTakeFirst();
  return {
    canReview: !row && (await hasReceivedBottle(db, userId, productId)),
    review: row ? toReview(row) : null,
  };
}

export async function listForModeration(db, {status, ...page}) {
  const {productsById} = await readCatalogue(db);
  const {items, next} = await readPage(reviewsWhere(db, {status}), page, {
    newestFirst: status !== 'pending',
    toItem: toReview,
  });
  const withProduct = review => {
    const product = productsById.get(review.productId);
    return {...review, product: {name: product?.name, nameAr: product?.nameAr}};
  };
  return {items: items.map(withProduct), next};
}

export async function addPendingReview(tx, review) {
  const row = {
    id: randomUUID(),
    status: 'pending',
    createdAt: tx.now,
    ...review,
  };
  await tx.db.insertInto('reviews').values(row).execute();
  return row;
}

export async function writeReview(tx, user, review) {
  const {canReview, review: earlier} = await readOwnReview(
    tx.db,
    user.id,
    review.productId,
  );
  if (!canReview) {
    throw new Refusal(
      earlier ? 'review_exists' : 'review_not_buyer',
      'productId',
    );
  }
  const [firstName] = user.name.split(' ');
  return addPendingReview(tx, {
    ...review,
    userId: user.id,
    authorName: firstName,
  });
}

export async function moderateReview(tx, id, status) {
  const row = await reviewsWhere(tx.db, {id}).executeTakeFirstOrThrow(notFound);
  await tx.db
    .updateTable('reviews')
    .set({status})
    .where('id', '=', id)
    .execute();
  const change =
    Number(status === 'published') - Number(row.status === 'published');
  if (change !== 0) {
    await countRating(tx, row.productId, row.rating, change);
  }
  return toReview({...row, status});
}

/** For a deleted account: published reviews stay without an author, and the rest go. */
export async function anonymiseReviews(tx, userId) {
  await tx.db
    .deleteFrom('reviews')
    .where('userId', '=', userId)
    .where('status', '!=', 'published')
    .execute();
  await tx.db
    .updateTable('reviews')
    .set({userId: null, authorName: null})
    .where('userId', '=', userId)
    .execute();
}
