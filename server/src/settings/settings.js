import {settingsSchema} from '@fragrance-shop/rules';
import {markCatalogueChanged} from '../catalogue/snapshot.js';
import {parseOrRefuse} from '../platform/refusal.js';

export async function changeSettings(tx, changes) {
  const stored = await tx.db
    .selectFrom('shop')
    .select('settings')
    .executeTakeFirstOrThrow();
  const settings = parseOrRefuse(settingsSchema, {
    ...JSON.parse(stored.settings),
    ...changes,
  });
  await tx.db
    .updateTable('shop')
    .set({settings: JSON.stringify(settings)})
    .execute();
  await markCatalogueChanged(tx);
  return settings;
}
