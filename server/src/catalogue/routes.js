import {noteSchema, productSchema} from '@fragrance-shop/rules';
import {PUBLIC, STAFF} from '../platform/authentication.js';
import {changesTo, idParams} from '../platform/requests.js';
import {write} from '../platform/write.js';
import {cachedReply} from './cachedReply.js';
import {changeNote, createNotes} from './notes.js';
import {changeProduct, createProduct, getProductRow} from './products.js';
import {toProduct} from './rows.js';
import {readCatalogue} from './snapshot.js';

export function catalogueRoutes(app, shop) {
  app.get(
    '/products',
    {
      config: PUBLIC,
      compress: false,
      schema: {summary: 'The whole active catalogue'},
    },
    cachedReply(shop.db, ({productsById}) => ({
      items: [...productsById.values()].filter(product => product.active),
    })),
  );

  app.get(
    '/products/:id',
    {
      config: PUBLIC,
      schema: {summary: 'One product, active or retired', params: idParams()},
    },
    async ({params}) => toProduct(await getProductRow(shop.db, params.id)),
  );

  app.get(
    '/admin/products',
    {config: STAFF, schema: {summary: 'Every product, newest first'}},
    async () => {
      const {productsById} = await readCatalogue(shop.db);
      return {items: [...productsById.values()].reverse()};
    },
  );

  app.post(
    '/products',
    {config: STAFF, schema: {summary: 'Add a product', body: productSchema}},
    ({body}) => write(shop, tx => createProduct(tx, body)),
  );

  app.patch(
    '/products/:id',
    {
      config: STAFF,
      schema: {
        summary: 'Change or retire a product',
        params: idParams(),
        body: changesTo(productSchema),
      },
    },
    ({params, body}) => write(shop, tx => changeProduct(tx, params.id, body)),
  );

  app.get(
    '/notes',
    {
      config: PUBLIC,
      compress: false,
      schema: {summary: 'Every note, active or retired'},
    },
    cachedReply(shop.db, ({notesById}) => ({items: [...notesById.values()]})),
  );

  app.post(
    '/notes',
    {config: STAFF, schema: {summary: 'Add a note', body: noteSchema}},
    async ({body}) => {
      const [note] = await write(shop, tx => createNotes(tx, [body]));
      return note;
    },
  );

  app.patch(
    '/notes/:id',
    {
      config: STAFF,
      schema: {
        summary: 'Change or retire a note',
        params: idParams(),
        body: changesTo(noteSchema),
      },
    },
    ({params, body}) => write(shop, tx => changeNote(tx, params.id, body)),
  );
}
