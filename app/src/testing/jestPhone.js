import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {VirtualizedList} from 'react-native';
import {CONTROL_ROLES} from '../../../e2e/support/controls';
import {App} from '../../App';
import {appNavigator} from '../services/navigator';
import {device, emit} from './device';

const ANY_CONTROL = new RegExp(`^(${CONTROL_ROLES.join('|')})$`);
const settle = () => new Promise(resolve => setTimeout(resolve, 50));

function visibleWords() {
  const words = screen.queryAllByText(/\S/).map(function textOf(node) {
    return typeof node === 'string' ? node : node.children.map(textOf).join('');
  });
  return `On screen: ${words.join(' | ')}`;
}

const until = (what, check) =>
  waitFor(check, {
    onTimeout: () => new Error(`Expected ${what}.\n${visibleWords()}`),
  });

const findControl = (name, {role = ANY_CONTROL, index = -1, ...state} = {}) =>
  until(`the control ${name} ${JSON.stringify(state)}`, () => {
    const found = screen.getAllByRole(role, {name, ...state}).at(index);
    expect(found).toBeDefined();
    return found;
  });

const findField = label =>
  until(`the field ${label}`, () => {
    const fields = screen.getAllByLabelText(label);
    const field = fields.findLast(node => node.type === 'TextInput');
    expect(field).toBeDefined();
    return field;
  });

/** The journeys' phone, on Jest's iOS and Android presets. e2e/support/chromiumPhone.js is its twin. */
export function jestPhone(shop, {language = 'en'}) {
  Object.assign(device, {serverAddress: shop.url, language});
  let app;

  const phone = {
    device,
    async open(path = '/') {
      await phone.close();
      device.launchUrl = `fragranceshop://app${path}`;
      app = render(<App />);
      await until('the app to open', () =>
        expect(appNavigator.isReady()).toBe(true),
      );
    },
    async close() {
      await settle();
      app?.unmount();
      app = undefined;
    },
    async tap(name, options) {
      fireEvent.press(await findControl(name, {disabled: false, ...options}));
    },
    async doubleTap(name) {
      const control = await findControl(name, {disabled: false});
      act(() => [control, control].forEach(each => fireEvent.press(each)));
    },
    async type(label, text) {
      const field = await findField(label);
      fireEvent(field, 'focus');
      fireEvent.changeText(field, text);
    },
    async pressEnter(label) {
      fireEvent(await findField(label), 'submitEditing');
    },
    async nudge(label, steps) {
      const actionName = steps > 0 ? 'increment' : 'decrement';
      for (let step = 0; step < Math.abs(steps); step += 1) {
        const slider = await findControl(label, {role: 'slider'});
        fireEvent(slider, 'accessibilityAction', {nativeEvent: {actionName}});
      }
    },
    async scrollToEnd() {
      await settle();
      const lists = screen.UNSAFE_queryAllByType(VirtualizedList);
      act(() => lists.forEach(list => list.props.onEndReached?.({})));
    },
    async pressBack() {
      const newestFirst = [...device.listeners.back].reverse();
      act(() => {
        newestFirst.some(handler => handler());
      });
    },
    see: text => until(`to see ${text}`, () => screen.getAllByText(text)),
    notSee: text =>
      until(`not to see ${text}`, () =>
        expect(screen.queryAllByText(text)).toHaveLength(0),
      ),
    seeLabel: label =>
      until(`the label ${label}`, () => screen.getAllByLabelText(label)),
    seeControl: findControl,
    notSeeControl: name =>
      until(`no control ${name}`, () =>
        expect(screen.queryAllByRole(ANY_CONTROL, {name})).toHaveLength(0),
      ),
    valueOf: async label => (await findField(label)).props.value,
    seeLinkOpened: pattern =>
      until(`a link like ${pattern}`, () =>
        expect(device.openedLinks).toContainEqual(
          expect.stringMatching(pattern),
        ),
      ),
    async setOffline(offline) {
      await shop.switches({offline});
      device.connected = !offline;
      act(() => emit('network', {isConnected: !offline}));
    },
    async returnToApp() {
      act(() => emit('appState', 'background'));
      act(() => emit('appState', 'active'));
    },
  };
  return phone;
}
