import {trigger} from 'react-native-haptic-feedback';

export const lightTick = () => trigger('impactLight');
