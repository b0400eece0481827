import {useSelector} from 'react-redux';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {selectSettings} from '../../queries/catalogue';
import {openWhatsApp} from '../../services/whatsApp';

/** Returns a function that opens a WhatsApp chat with the shop, with an optional first message. */
export function useSupport() {
  const {t, ltr} = useLocale();
  const settings = useSelector(selectSettings);
  return async message => {
    const number = settings?.whatsappNumber;
    if (!number) {
      showToast(t(settings ? 'common.supportUnset' : 'common.failure.offline'));
    } else if (!(await openWhatsApp(number, message))) {
      showToast(t('common.supportFailed', {number: ltr(number)}));
    }
  };
}
