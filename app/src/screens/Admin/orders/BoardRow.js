import {Row} from '../../../components/Row';
import {placeText} from '../../../features/addresses/addressText';
import {useLocale} from '../../../i18n/useLocale';

export function BoardRow({order, onPress}) {
  const locale = useLocale();
  const {t, money, dateTime, isolate} = locale;
  const {recipient, governorate} = order.addressSnapshot;
  const place = placeText({governorate}, locale);
  return (
    <Row
      title={t('admin.orders.row', {
        number: order.number,
        status: t(`common.status.${order.status}`),
      })}
      subtitle={[
        recipient
          ? [isolate(recipient), place].join(t('common.list.comma'))
          : place,
        dateTime(order.createdAt),
      ].join('\n')}
      detail={money(order.total)}
      onPress={onPress}
    />
  );
}
