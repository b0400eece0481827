/** Fills in the open product editor with a woody scent at 1,250 EGP, leaving it unsaved. */
export async function describeProduct(phone, name) {
  await phone.type('Name', name);
  await phone.tap('Woody');
  await phone.type('Hours it lasts', '٨');
  await phone.tap('Saffron, Top notes');
  await phone.type('Search: Heart notes', 'ورد');
  await phone.tap('Rose, Heart notes');
  await phone.type('Search: Base notes', 'sandlewood');
  await phone.tap('Sandalwood, Base notes');
  await phone.type('Size 1 (ml)', '50');
  await phone.type('Price 1 (EGP)', '1,250');
}
