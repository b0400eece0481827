import {randomUUID} from 'node:crypto';
import {Refusal} from '../platform/refusal.js';
import {newCode} from '../platform/secrets.js';

export const toUser = row => ({
  id: row.id,
  role: row.role,
  name: row.name,
  email: row.email,
  phone: row.phone,
  inviteCode: row.inviteCode,
  referredBy: row.referredBy,
  pointsBalance: row.pointsBalance,
  createdAt: row.createdAt,
});

export const findUser = (db, column, value) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();

export const contactField = ({email}) => (email ? 'email' : 'phone');

export const findUserByContact = (db, contact) =>
  findUser(db, contactField(contact), contact[contactField(contact)]);

export const updateUser = (tx, userId, changes) =>
  tx.db.updateTable('users').set(changes).where('id', '=', userId).execute();

async function unusedInviteCode(db) {
  const code = newCode();
  return (await findUser(db, 'inviteCode', code)) ? unusedInviteCode(db) : code;
}

export async function createUser(tx, {role, name, email, phone, passwordHash}) {
  for (const [field, value] of Object.entries({email, phone})) {
    if (value && (await findUser(tx.db, field, value))) {
      throw new Refusal(`${field}_taken`, field);
    }
  }
  const inviteCode = await unusedInviteCode(tx.db);
  return tx.db
    .insertInto('users')
    .values({
      id: randomUUID(),
      role,
      name,
      email,
      phone,
      passwordHash,
      inviteCode,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
