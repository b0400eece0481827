import {STARTER_NOTES, STARTER_SETTINGS} from '@fragrance-shop/rules';
import {createNotes} from '../catalogue/notes.js';
import {write} from '../platform/write.js';

/**
 * Marks a new database as `kind` ('demo' or 'real') and gives it the starter notes and settings.
 * Returns the kind that the database has, which for an older one may be the other.
 */
export const openShop = (shop, kind) =>
  write(shop, async tx => {
    const existing = await tx.db
      .selectFrom('shop')
      .select('kind')
      .executeTakeFirst();
    if (existing) {
      return existing.kind;
    }
    await tx.db
      .insertInto('shop')
      .values({
        kind,
        settings: JSON.stringify(STARTER_SETTINGS),
        catalogueVersion: '',
      })
      .execute();
    await createNotes(tx, STARTER_NOTES);
    return kind;
  });
