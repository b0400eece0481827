import {randomUUID} from 'node:crypto';
import {LIMITS} from '@fragrance-shop/rules';
import {notFound, Refusal} from '../platform/refusal.js';

const toAddress = ({id, userId, details}) => ({
  id,
  userId,
  ...JSON.parse(details),
});

const addressesOf = (db, userId) =>
  db.selectFrom('addresses').selectAll().where('userId', '=', userId);

export async function listAddresses(db, userId) {
  const rows = await addressesOf(db, userId).orderBy('seq', 'desc').execute();
  return rows.map(toAddress);
}

/** The address's own fields, without its ids; null if it is not this user's. */
export async function findAddressDetails(db, userId, id) {
  const row = await addressesOf(db, userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? JSON.parse(row.details) : null;
}

/** Saving the same address again, as a retry does, gives the one that is already there. */
export async function addAddress(tx, userId, address) {
  const details = JSON.stringify(address);
  const saved = await addressesOf(tx.db, userId).execute();
  const same = saved.find(row => row.details === details);
  if (same) {
    return toAddress(same);
  }
  if (saved.length >= LIMITS.addresses) {
    throw new Refusal('too_many_addresses');
  }
  const row = {id: randomUUID(), userId, details};
  await tx.db.insertInto('addresses').values(row).execute();
  return toAddress(row);
}

export async function replaceAddress(tx, userId, id, address) {
  const row = await tx.db
    .updateTable('addresses')
    .set({details: JSON.stringify(address)})
    .where(eb => eb.and({id, userId}))
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  return toAddress(row);
}

export async function removeAddress(tx, userId, id) {
  const subscription = await tx.db
    .selectFrom('subscriptions')
    .select('id')
    .where(eb => eb.and({addressId: id, userId}))
    .executeTakeFirst();
  if (subscription) {
    throw new Refusal('address_in_use');
  }
  await tx.db
    .deleteFrom('addresses')
    .where(eb => eb.and({id, userId}))
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
