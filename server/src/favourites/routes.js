import {favouritesSchema, LIMITS} from '@fragrance-shop/rules';
import {idParams} from '../platform/requests.js';
import {writeAs} from '../platform/write.js';

async function listFavourites(db, userId) {
  const items = await db
    .selectFrom('favourites')
    .select(['userId', 'productId', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(LIMITS.favourites)
    .execute();
  return {items};
}

// A phone may hold ids from another shop, and they should not stop the rest from merging.
async function addFavourites(tx, userId, productIds) {
  if (productIds.length === 0) {
    return;
  }
  const products = await tx.db
    .selectFrom('products')
    .select('id')
    .where('id', 'in', productIds)
    .execute();
  const known = new Set(products.map(({id}) => id));
  const rows = productIds
    .filter(id => known.has(id))
    .map(productId => ({userId, productId, createdAt: tx.now}));
  if (rows.length > 0) {
    await tx.db
      .insertInto('favourites')
      .values(rows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

const removeFavourite = (tx, userId, productId) =>
  tx.db
    .deleteFrom('favourites')
    .where(eb => eb.and({userId, productId}))
    .execute();

export function favouriteRoutes(app, shop) {
  const changeAndList = (userId, change) =>
    writeAs(shop, userId, async tx => {
      await change(tx);
      return listFavourites(tx.db, userId);
    });

  app.get(
    '/favourites',
    {schema: {summary: 'Favourites, newest first'}},
    ({user}) => listFavourites(shop.db, user.id),
  );

  app.post(
    '/favourites/merge',
    {schema: {summary: "Add a guest's favourites", body: favouritesSchema}},
    ({user, body}) =>
      changeAndList(user.id, tx => addFavourites(tx, user.id, body.productIds)),
  );

  app.put(
    '/favourites/:id',
    {schema: {summary: 'Add a product to favourites', params: idParams()}},
    ({user, params}) =>
      changeAndList(user.id, tx => addFavourites(tx, user.id, [params.id])),
  );

  app.delete(
    '/favourites/:id',
    {schema: {summary: 'Remove a product from favourites', params: idParams()}},
    ({user, params}) =>
      changeAndList(user.id, tx => removeFavourite(tx, user.id, params.id)),
  );
}
