import {useDispatch, useSelector} from 'react-redux';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {PermissionHint} from '../../features/orders/PermissionHint';
import {useLocale} from '../../i18n/useLocale';
import {preferencesChanged, selectOrderNotices} from '../../store/preferences';

export function NotificationSettingsScreen() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const isOn = useSelector(selectOrderNotices);
  return (
    <Screen>
      <Row
        role="switch"
        icon="bell-outline"
        title={t('orders.settings.updates')}
        subtitle={t('orders.settings.updatesText')}
        checked={isOn}
        onPress={() => dispatch(preferencesChanged({orderNotices: !isOn}))}
      />
      {isOn ? <PermissionHint /> : null}
      <Text color="secondary">{t('orders.settings.whileOpen')}</Text>
    </Screen>
  );
}
