import {addStaff} from '../accounts/staff.js';
import {Refusal} from '../platform/refusal.js';
import {CommandError} from './CommandError.js';
import {readStorage} from './environment.js';
import {readPassword} from './readPassword.js';
import {describeStorage, withShop} from './storage.js';

function explain(error) {
  if (!(error instanceof Refusal)) {
    throw error;
  }
  throw new CommandError(
    error.code === 'email_taken'
      ? "That email is a customer's, and a customer never becomes staff. Use another."
      : `The ${error.field} was refused. ${error.message}`,
  );
}

export async function addStaffCommand(env, {values: {email, name}}) {
  if (!email || !name) {
    throw new CommandError('add-staff needs --email and --name.');
  }
  const storage = readStorage(env, 'real');
  const account = {email, name, password: await readPassword()};
  await withShop(storage, 'real', async shop => {
    const {user, created} = await addStaff(shop, account).catch(explain);
    console.log(
      created
        ? `Added ${user.email} as staff.`
        : `Reset the password of ${user.email} and signed them out everywhere.`,
    );
    console.log(`Data: ${describeStorage(storage)}`);
  });
}
