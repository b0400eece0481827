import {LinkButton} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {openPermissionSettings} from '../../services/notificationPermission';
import {useNotificationPermission} from './useNotificationPermission';

function WayToAllow({status, request}) {
  const {t} = useLocale();
  if (status === 'denied') {
    return (
      <LinkButton title={t('orders.permission.turnOn')} onPress={request} />
    );
  }
  return openPermissionSettings ? (
    <LinkButton
      title={t('orders.permission.openSettings')}
      onPress={openPermissionSettings}
    />
  ) : (
    <Text color="prose">{t('orders.permission.inBrowser')}</Text>
  );
}

/** Shows only while the phone withholds the notification permission. */
export function PermissionHint() {
  const {t} = useLocale();
  const permission = useNotificationPermission();
  return ['denied', 'blocked'].includes(permission.status) ? (
    <Notice icon="bell-off-outline" text={t('orders.permission.hint')}>
      <WayToAllow {...permission} />
    </Notice>
  ) : null;
}
