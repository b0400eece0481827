import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Button, LinkButton} from '../../components/Button';
import {CheckFieldsHint, FormFailure} from '../../components/form/FormField';
import {Notice} from '../../components/Notice';
import {useLocale} from '../../i18n/useLocale';
import {selectOffline} from '../../store/connection';
import {usePlaceOrder} from './usePlaceOrder';

function Obstacle({obstacle}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <Notice tone="warning" text={t(`cart.obstacle.${obstacle}`)}>
      {obstacle === 'unavailable' ? (
        <LinkButton
          title={t('checkout.backToCart')}
          onPress={() => navigation.popTo('Cart')}
        />
      ) : null}
    </Notice>
  );
}

export function PlaceOrderBar({form, cart}) {
  const {t, money, errorText} = useLocale();
  const offline = useSelector(selectOffline);
  const {place, needsAccepting, accept} = usePlaceOrder(form, cart);
  const {obstacle, delivery} = cart;
  const total = money(cart.totals.total);

  function whyNot() {
    if (offline) {
      return (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          text={t('common.youAreOffline')}
        />
      );
    }
    if (obstacle) {
      return <Obstacle obstacle={obstacle} />;
    }
    // Accepting is a control of its own, so a second tap on Place order cannot do it unseen.
    return needsAccepting ? (
      <Notice tone="warning" text={errorText({code: 'total_changed'})}>
        <LinkButton title={t('checkout.accept', {total})} onPress={accept} />
      </Notice>
    ) : null;
  }

  const reason = whyNot();
  return (
    <>
      {reason ?? <FormFailure form={form} />}
      {delivery.savedAddress ? null : <CheckFieldsHint form={form} />}
      <Button
        title={t('checkout.placeOrder', {total})}
        disabled={Boolean(reason) || delivery.isLoading}
        onPress={place}
      />
    </>
  );
}
