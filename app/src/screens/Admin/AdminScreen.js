import {OPEN_ORDER_STATUSES} from '@fragrance-shop/rules';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useLocale} from '../../i18n/useLocale';
import {getBoardOrders} from '../../queries/admin';
import {selectSettings} from '../../queries/catalogue';
import {usePagedRead} from '../../queries/useRead';

const AREAS = {
  AdminOrders: 'clipboard-list-outline',
  AdminProducts: 'spray',
  AdminNotes: 'flower-outline',
  AdminConsultations: 'phone-in-talk-outline',
  AdminReviews: 'star-outline',
  AdminSubscriptions: 'calendar-sync-outline',
  AdminResetCode: 'lock-reset',
  AdminSettings: 'cog-outline',
};

export function AdminScreen({navigation}) {
  const {t} = useLocale();
  const settings = useSelector(selectSettings);
  const counts = usePagedRead(getBoardOrders, {status: 'placed'}).firstPage
    ?.counts;
  const open =
    counts &&
    OPEN_ORDER_STATUSES.reduce((sum, status) => sum + counts[status], 0);
  return (
    <Screen>
      {settings && !settings.whatsappNumber ? (
        <Notice tone="warning" text={t('admin.noWhatsApp')} />
      ) : null}
      <View>
        {Object.entries(AREAS).map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`admin.screen.${name}`)}
            detail={
              name === 'AdminOrders' && open
                ? t('admin.openOrders', {open})
                : undefined
            }
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </Screen>
  );
}
