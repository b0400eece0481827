import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {trigger} from 'react-native-haptic-feedback';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {journey} from '#journey';
import {composeScent, tapOption} from '../../../../e2e/support/createSteps';

const ON_THE_HEART = {x: 130, y: 150};

journey(
  'a note that lands ticks, and one that drains does not',
  async ({phone}) => {
    await composeScent(phone, {});
    trigger.mockClear();
    await tapOption(phone, 'Saffron');
    await tapOption(phone, 'Saffron');
    expect(trigger.mock.calls).toEqual([['impactLight']]);
  },
);

journey(
  'two taps in one frame leave a note out, and add a scent once',
  async ({phone}) => {
    await composeScent(phone);
    await phone.doubleTap(/^Vanilla:/);
    await phone.seeControl(/^Vanilla:/, {checked: false});
    await phone.tap('Next');
    await phone.type('Name it', 'Twice');
    await phone.doubleTap('Add to cart · 650 EGP');
    await phone.seeControl('Checkout · 650 EGP');
  },
);

journey(
  'a tap on the pyramid before a family is chosen says what comes first',
  async ({phone}) => {
    await phone.open('/create');
    await phone.see('Add heart notes');
    act(() =>
      fireGestureHandler(getByGestureTestId('pyramid-tap'), [
        ON_THE_HEART,
        ON_THE_HEART,
      ]),
    );
    await phone.see('Choose a character and a family first, then its notes.');
  },
);

journey(
  'with the keyboard open the pyramid is a thumbnail beside the name',
  async ({phone}) => {
    await composeScent(phone);
    await phone.tap('Next');
    await phone.see('Saffron');
    const keyboard = useKeyboardState.getMockImplementation();
    useKeyboardState.mockImplementation(select => select({isVisible: true}));
    try {
      await phone.type('Name it', 'Dusk');
      await phone.notSee('Saffron');
      await phone.see('Dusk');
      expect(screen.getByTestId('pyramid')).toBeOnTheScreen();
    } finally {
      useKeyboardState.mockImplementation(keyboard);
    }
  },
);

if (Platform.OS === 'android') {
  journey(
    'the back button steps back, and leaves only from the first step',
    async ({phone}) => {
      await composeScent(phone, {top: ['Saffron']});
      await phone.pressBack();
      await phone.see('Which family is it from?');
      await phone.pressBack();
      await phone.see('What should it say about you?');
      await phone.seeLabel(/Top notes: Saffron\./);
      await phone.pressBack();
      await phone.see('Featured');
    },
  );
}
