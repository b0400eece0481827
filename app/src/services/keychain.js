import * as Keychain from 'react-native-keychain';

const service = 'com.fragranceshop.token';

export async function readToken() {
  const entry = await Keychain.getGenericPassword({service});
  return entry ? entry.password : null;
}

export const writeToken = token =>
  token
    ? Keychain.setGenericPassword('token', token, {
        service,
        accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      })
    : Keychain.resetGenericPassword({service});
