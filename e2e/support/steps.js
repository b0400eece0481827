export async function submitSignIn(phone, contact, password) {
  await phone.type('Email or mobile number', contact);
  await phone.type('Password', password);
  await phone.tap('Sign in', {role: 'button'});
}

/** Signs in through the English form, then relaunches the app at `path`. */
export async function openSignedIn(phone, {user, password}, path = '/') {
  await phone.open('/account');
  await submitSignIn(phone, user.email, password);
  await phone.seeControl('Sign out');
  await phone.open(path);
}
