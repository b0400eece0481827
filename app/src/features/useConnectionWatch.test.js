import {act} from '@testing-library/react-native';
import {journey} from '#journey';
import {emit} from '../testing/device';

journey(
  'the banner clears when NetInfo says offline but the shop answers',
  async ({phone}) => {
    await phone.open('/catalogue');
    await phone.see('Nile Dusk');
    act(() => emit('network', {isConnected: false}));
    await phone.see('Offline');
    await phone.notSee('Offline');
  },
);

journey(
  'a connection that NetInfo does not know yet is not offline',
  async ({phone, shop}) => {
    await phone.open('/catalogue');
    await phone.see('Nile Dusk');
    // With no answer to clear it, a wrong banner would stay.
    await shop.switches({path: '/health', silent: true});
    act(() => emit('network', {isConnected: null}));
    await phone.notSee('Offline');
  },
);
