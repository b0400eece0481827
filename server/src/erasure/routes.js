import {replacePassword} from '../accounts/passwords.js';
import {updateUser} from '../accounts/users.js';
import {closeAndStripOrders} from '../orders/changeStatus.js';
import {Refusal} from '../platform/refusal.js';
import {writeAs} from '../platform/write.js';
import {anonymiseReviews} from '../reviews/reviews.js';
import {cancelSubscription} from '../subscriptions/subscriptions.js';

const REMOVED_WHOLE = [
  'addresses',
  'consultations',
  'deliveredBottles',
  'favourites',
  'pointsEntries',
];

async function refuseLastStaff(db, userId) {
  await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .where('deletedAt', 'is', null)
    .where('id', '!=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('last_staff'));
}

async function eraseAccount(tx, {id: userId, role}) {
  if (role === 'staff') {
    await refuseLastStaff(tx.db, userId);
  }
  // First, so that the cancellations below already treat the account as gone.
  await updateUser(tx, userId, {
    name: null,
    email: null,
    phone: null,
    inviteCode: null,
    pointsBalance: 0,
    deletedAt: tx.now,
  });
  await replacePassword(tx, userId, null);
  await cancelSubscription(tx, userId);
  await closeAndStripOrders(tx, userId);
  await anonymiseReviews(tx, userId);
  for (const table of REMOVED_WHOLE) {
    await tx.db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  tx.erased = true;
}

export function erasureRoutes(app, shop) {
  app.delete(
    '/me',
    {schema: {summary: 'Delete the account and erase its personal data'}},
    async ({user}) => {
      await writeAs(shop, user.id, eraseAccount);
      return {};
    },
  );
}
