import {resolve} from 'node:path';
import {startStandIn} from '../../../e2e/support/standIn';
import {jestPhone} from './jestPhone';

let shop;

beforeAll(async () => {
  shop = await startStandIn(resolve(__dirname, '../../..'));
});
afterAll(() => shop.stop());

/** Runs a journey on a fresh install against a fresh shop. Any console error fails it. */
export function journey(name, steps, options = {}) {
  test(name, async () => {
    await shop.reset(options);
    // Replies from a real server land between steps, outside any act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    const logged = jest.spyOn(console, 'error');
    const phone = jestPhone(shop, options);
    try {
      await steps({phone, shop});
      expect(logged).not.toHaveBeenCalled();
    } finally {
      await phone.close();
      logged.mockRestore();
    }
  });
}
