/** Signs in through the English form, then relaunches the app at `path`. */
export async function openSignedIn(phone, {user, password}, path = '/') {
  await phone.open('/account');
  await phone.type('Email or mobile number', user.email);
  await phone.type('Password', password);
  await phone.tap('Sign in', {role: 'button'});
  await phone.seeControl('Sign out');
  await phone.open(path);
}
