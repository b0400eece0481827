import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';
import {journey} from '#journey';
import {
  addBottle,
  reachCheckout,
  THANK_YOU,
} from '../../../../e2e/support/buySteps';
import {openSignedIn} from '../../../../e2e/support/steps';

const HINT = /^Notifications are off/;

journey(
  'the notification permission is asked once, after the first order',
  async ({phone, shop}) => {
    phone.device.permissionAnswer = 'blocked';
    await reachCheckout(phone, shop);
    expect(phone.device.notificationPermission).toBe('denied');
    await phone.tap(/^Place order/);
    await waitFor(() =>
      expect(phone.device.notificationPermission).toBe('blocked'),
    );

    phone.device.permissionAnswer = 'granted';
    await addBottle(phone);
    await phone.tap(/^Checkout/);
    await phone.tap(/^Place order/);
    await phone.see(THANK_YOU);
    await phone.open('/orders');
    await phone.see(HINT);
    await phone.tap('Turn on in Settings');
    await phone.seeLinkOpened(/^app-settings:/);
    phone.device.notificationPermission = 'granted';
    await phone.returnToApp();
    await phone.notSee(HINT);
  },
);

journey('the Orders hint asks for the permission', async ({phone, shop}) => {
  await openSignedIn(phone, await shop.signUp(), '/orders');
  await phone.tap('Turn on notifications');
  await phone.notSee(HINT);
  expect(phone.device.notificationPermission).toBe('granted');
});

journey('the invite code is copied and shared', async ({phone, shop}) => {
  const mona = await shop.signUp();
  await openSignedIn(phone, mona, '/rewards');
  await phone.tap('Copy code');
  await phone.see('Code copied');
  await phone.tap('Share your code');
  expect(phone.device.clipboard).toBe(mona.user.inviteCode);
  expect(phone.device.shared).toEqual([
    expect.stringContaining(mona.user.inviteCode),
  ]);
});

journey(
  'an order whose key cannot be stored is not sent',
  async ({phone, shop}) => {
    const mona = await reachCheckout(phone, shop);
    const {setMany} = AsyncStorage;
    AsyncStorage.setMany = () => Promise.reject(new Error('Disk full'));
    try {
      await phone.tap(/^Place order/);
      await phone.see(/^We couldn't save your order on this phone/);
    } finally {
      AsyncStorage.setMany = setMany;
    }
    expect((await shop.get('/orders', mona)).items).toEqual([]);
    await phone.tap(/^Place order/);
    await phone.see(THANK_YOU);
  },
);
