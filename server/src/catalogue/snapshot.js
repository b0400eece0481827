// Products, notes and settings are read far more often than they change, so the server keeps
// them in memory. Each read checks the version in the database, which keeps several servers in step.
import {randomUUID} from 'node:crypto';
import {toNote, toProduct} from './rows.js';

let latest = null;

const byId = entities => new Map(entities.map(entity => [entity.id, entity]));

async function load(db) {
  // The version is read first, so the rows are never older than it.
  const shop = await db
    .selectFrom('shop')
    .selectAll()
    .executeTakeFirstOrThrow();
  const products = await db
    .selectFrom('products')
    .selectAll()
    .orderBy('seq')
    .execute();
  const notes = await db
    .selectFrom('notes')
    .selectAll()
    .orderBy('seq')
    .execute();
  return {
    version: shop.catalogueVersion,
    kind: shop.kind,
    settings: JSON.parse(shop.settings),
    productsById: byId(products.map(toProduct)),
    notesById: byId(notes.map(toNote)),
  };
}

/** Retired products and notes are included. The result is shared: never change it. */
export async function readCatalogue(db) {
  const {catalogueVersion} = await db
    .selectFrom('shop')
    .select('catalogueVersion')
    .executeTakeFirstOrThrow();
  if (latest?.version !== catalogueVersion) {
    latest = await load(db);
  }
  return latest;
}

/** A version is random, so none repeats after a rollback, a restore or in another shop. */
export const markCatalogueChanged = tx =>
  tx.db.updateTable('shop').set({catalogueVersion: randomUUID()}).execute();
