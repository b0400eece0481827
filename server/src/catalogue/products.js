import {randomUUID} from 'node:crypto';
import {LAYERS, LIMITS, productSchema} from '@fragrance-shop/rules';
import {allPhotosExist} from '../media/photos.js';
import {notFound, parseOrRefuse, Refusal} from '../platform/refusal.js';
import {toProduct} from './rows.js';
import {markCatalogueChanged} from './snapshot.js';

const NOTE_FIELDS = LAYERS.map(layer => `${layer}Notes`);

const toColumns = ({id, active, ...details}) => ({
  active: Number(active),
  details: JSON.stringify(details),
});

export const getProductRow = (db, id) =>
  db
    .selectFrom('products')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

async function refuseUnknownParts(db, product) {
  const notes = await db
    .selectFrom('notes')
    .select('id')
    .where(
      'id',
      'in',
      NOTE_FIELDS.flatMap(field => product[field]),
    )
    .execute();
  const known = new Set(notes.map(({id}) => id));
  const faultyField = NOTE_FIELDS.find(
    field => !product[field].every(id => known.has(id)),
  );
  if (faultyField) {
    throw new Refusal('note_unknown', faultyField);
  }
  if (!(await allPhotosExist(db, product.photoKeys))) {
    throw new Refusal('photo_unknown', 'photoKeys');
  }
}

async function refuseIfFull(db) {
  const {count} = await db
    .selectFrom('products')
    .select(eb => eb.fn.countAll().as('count'))
    .where('active', '=', 1)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.activeProducts) {
    throw new Refusal('catalogue_full', 'active');
  }
}

export async function createProduct(tx, product) {
  await refuseUnknownParts(tx.db, product);
  if (product.active) {
    await refuseIfFull(tx.db);
  }
  const row = await tx.db
    .insertInto('products')
    .values({id: product.id ?? randomUUID(), ...toColumns(product)})
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('id_taken', 'id'));
  await markCatalogueChanged(tx);
  return toProduct(row);
}

async function updateProduct(tx, id, columns) {
  const row = await tx.db
    .updateTable('products')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await markCatalogueChanged(tx);
  return toProduct(row);
}

export async function changeProduct(tx, id, changes) {
  const stored = toProduct(await getProductRow(tx.db, id));
  const product = parseOrRefuse(productSchema, {...stored, ...changes, id});
  await refuseUnknownParts(tx.db, product);
  if (product.active && !stored.active) {
    await refuseIfFull(tx.db);
  }
  return updateProduct(tx, id, toColumns(product));
}

/** Counts a review in (`change` is 1) or out (-1). */
export async function countRating(tx, productId, rating, change) {
  const starCounts = JSON.parse(
    (await getProductRow(tx.db, productId)).starCounts,
  );
  starCounts[rating - 1] += change;
  await updateProduct(tx, productId, {starCounts: JSON.stringify(starCounts)});
}
