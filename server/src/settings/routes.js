import {settingsSchema} from '@fragrance-shop/rules';
import {cachedReply} from '../catalogue/cachedReply.js';
import {PUBLIC, STAFF} from '../platform/authentication.js';
import {changesTo} from '../platform/requests.js';
import {write} from '../platform/write.js';
import {changeSettings} from './settings.js';

export function settingsRoutes(app, shop) {
  app.get(
    '/config',
    {config: PUBLIC, compress: false, schema: {summary: "The shop's settings"}},
    cachedReply(shop.db, ({settings, kind}) => ({
      ...settings,
      demo: kind === 'demo',
    })),
  );

  app.patch(
    '/admin/settings',
    {
      config: STAFF,
      schema: {summary: 'Change settings', body: changesTo(settingsSchema)},
    },
    ({body}) => write(shop, tx => changeSettings(tx, body)),
  );
}
