import {emit} from '../testing/device';
import {createPushService} from './PushService';

const SHIPPED = {status: 'shipped'};

function listening() {
  const shop = {
    takeChanges: jest.fn(async () => []),
    saveDevice: jest.fn(async () => true),
    removeDevice: jest.fn(async () => {}),
    watchReconnect: () => () => {},
  };
  const push = createPushService(shop);
  const handler = jest.fn();
  push.onStatusChange(handler);
  return {shop, push, handler};
}

const wait = ms => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('polls at once, then every 30 seconds, and only while the app is open', async () => {
  const {shop, push, handler} = listening();
  push.register('mona');
  await wait(29_999);
  expect(shop.takeChanges).toHaveBeenCalledTimes(1);
  shop.takeChanges.mockResolvedValueOnce([SHIPPED]);
  await wait(1);
  expect(handler.mock.calls).toEqual([[SHIPPED]]);

  emit('appState', 'background');
  await wait(300_000);
  expect(shop.takeChanges).toHaveBeenCalledTimes(2);
  emit('appState', 'active');
  expect(shop.takeChanges).toHaveBeenCalledTimes(3);
});

test('keeps offering the device token until the shop has it', async () => {
  const {shop, push} = listening();
  shop.saveDevice.mockResolvedValueOnce(false);
  push.register('mona');
  await wait(120_000);
  expect(shop.saveDevice).toHaveBeenCalledTimes(2);
});

test('unregistering removes the token and drops a reply on its way', async () => {
  const {shop, push, handler} = listening();
  shop.takeChanges.mockResolvedValue([SHIPPED]);
  push.register('mona');
  await push.unregister();
  await wait(60_000);
  expect(shop.removeDevice).toHaveBeenCalledTimes(1);
  expect(shop.takeChanges).toHaveBeenCalledTimes(1);
  expect(handler).not.toHaveBeenCalled();
});
