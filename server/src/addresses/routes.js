import {addressSchema} from '@fragrance-shop/rules';
import {idParams} from '../platform/requests.js';
import {write, writeAs} from '../platform/write.js';
import {
  addAddress,
  listAddresses,
  removeAddress,
  replaceAddress,
} from './addresses.js';

export function addressRoutes(app, shop) {
  app.get(
    '/addresses',
    {schema: {summary: 'Saved addresses, newest first'}},
    async ({user}) => ({items: await listAddresses(shop.db, user.id)}),
  );

  app.post(
    '/addresses',
    {schema: {summary: 'Save an address', body: addressSchema}},
    ({user, body}) =>
      writeAs(shop, user.id, tx => addAddress(tx, user.id, body)),
  );

  app.put(
    '/addresses/:id',
    {
      schema: {
        summary: 'Replace an address',
        params: idParams(),
        body: addressSchema,
      },
    },
    ({user, params, body}) =>
      write(shop, tx => replaceAddress(tx, user.id, params.id, body)),
  );

  app.delete(
    '/addresses/:id',
    {schema: {summary: 'Remove an address', params: idParams()}},
    async ({user, params}) => {
      await write(shop, tx => removeAddress(tx, user.id, params.id));
      return {};
    },
  );
}
