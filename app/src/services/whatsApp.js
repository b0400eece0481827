import {Linking} from 'react-native';
import {whatsAppLinks} from './whatsAppLinks';

/** Resolves to false when no link opens. `canOpenURL` is not asked: on Android it says no wrongly. */
export async function openWhatsApp(phone, message = '') {
  const digits = phone.replace(/\D/g, '');
  for (const link of whatsAppLinks(digits, encodeURIComponent(message))) {
    try {
      await Linking.openURL(link);
      return true;
    } catch {
      continue;
    }
  }
  return false;
}
