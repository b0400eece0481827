import {emailSchema, nameSchema, passwordSchema} from '@fragrance-shop/rules';
import {z} from 'zod';
import {parseOrRefuse} from '../platform/refusal.js';
import {hashPassword} from '../platform/secrets.js';
import {write} from '../platform/write.js';
import {replacePassword} from './passwords.js';
import {createUser, findUser, toUser, updateUser} from './users.js';

const accountSchema = z.object({
  email: emailSchema,
  name: nameSchema,
  password: passwordSchema,
});

/**
 * Creates the account, or gives an existing one of that role the name and password and signs it
 * out everywhere. It never changes a role. For server commands only: no route calls it.
 */
export async function provisionAccount(shop, role, account) {
  const {email, name, password} = parseOrRefuse(accountSchema, account);
  const passwordHash = await hashPassword(password);
  return write(shop, async tx => {
    const existing = await findUser(tx.db, 'email', email);
    if (existing?.role !== role) {
      return {
        user: toUser(await createUser(tx, {role, name, email, passwordHash})),
        created: true,
      };
    }
    await updateUser(tx, existing.id, {name});
    await replacePassword(tx, existing.id, passwordHash);
    return {user: toUser({...existing, name}), created: false};
  });
}

export const addStaff = (shop, account) =>
  provisionAccount(shop, 'staff', account);
