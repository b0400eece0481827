import {journey} from '#journey';

journey('a link to nowhere offers the way home', async ({phone}) => {
  await phone.open('/no-such-page');
  await phone.see("This page doesn't exist");
  await phone.tap('Go to Home');
  await phone.see('Fragrance Shop');
});

journey('the Offline banner follows the connection', async ({phone}) => {
  await phone.open();
  await phone.setOffline(true);
  await phone.see('Offline');
  await phone.setOffline(false);
  await phone.notSee('Offline');
});

journey(
  'an Arabic phone opens in Arabic at its first launch',
  async ({phone}) => {
    await phone.open();
    await phone.see('متجر العطور');
    await phone.seeControl('السلة');
  },
  {language: 'ar'},
);
