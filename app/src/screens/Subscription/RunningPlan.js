import {useState} from 'react';
import {Button, LinkButton} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconLine} from '../../components/IconLine';
import {Notice} from '../../components/Notice';
import {StatusPill} from '../../components/orders/StatusPill';
import {Screen} from '../../components/Screen';
import {Card, Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {placeText} from '../../features/addresses/addressText';
import {useLocale} from '../../i18n/useLocale';
import {monthlyTotalText} from './monthlyTotal';

function Choices({plan, subscription: {families, deliveryDay, addressId}}) {
  const locale = useLocale();
  const {t, list} = locale;
  const address = plan.addresses.find(({id}) => id === addressId);
  return (
    <>
      <IconLine
        icon="flower-outline"
        text={list(families.map(each => t(`common.family.${each}`)))}
      />
      <IconLine
        icon="calendar-month-outline"
        text={t('subscription.dayOfMonth', {day: deliveryDay})}
      />
      {address ? (
        <>
          <IconLine
            icon="map-marker-outline"
            text={placeText(address, locale)}
          />
          <IconLine
            icon="cash"
            text={monthlyTotalText({...plan, address}, locale)}
          />
        </>
      ) : null}
    </>
  );
}

export function RunningPlan({plan, subscription, service, header, onEdit}) {
  const {t, date, errorText} = useLocale();
  const {status, nextShipDate, problem} = subscription;
  const isActive = status === 'active';
  const toggle = isActive ? 'pause' : 'resume';
  const [underWay, setUnderWay] = useState(null);
  const [asking, setAsking] = useState(false);

  async function take(step) {
    setUnderWay(step);
    try {
      await service[step]();
      showToast(t(`subscription.done.${step}`));
    } catch (failure) {
      showToast(errorText(failure));
    }
    setUnderWay(null);
  }

  return (
    <Screen>
      {header}
      <Section
        title={t('subscription.yours')}
        action={
          <StatusPill
            status={status}
            title={t(`subscription.status.${status}`)}
          />
        }>
        {problem ? (
          <Notice
            tone="warning"
            text={t('subscription.missed', {date: date(problem.date)})}
          />
        ) : null}
        <Card>
          <Text variant="heading">
            {isActive
              ? t('subscription.next', {date: date(nextShipDate)})
              : t('subscription.pausedText')}
          </Text>
          <Choices plan={plan} subscription={subscription} />
          <LinkButton
            icon="pencil-outline"
            title={t('subscription.change')}
            disabled={underWay !== null}
            onPress={onEdit}
          />
        </Card>
        <Button
          kind={isActive ? 'outline' : 'main'}
          title={t(`subscription.${toggle}`)}
          busy={underWay === toggle}
          disabled={underWay === 'cancel'}
          onPress={() => take(toggle)}
        />
        <Button
          kind="danger"
          title={t('subscription.cancel')}
          busy={underWay === 'cancel'}
          disabled={underWay === toggle}
          onPress={() => setAsking(true)}
        />
      </Section>
      <ConfirmSheet
        visible={asking}
        title={t('subscription.cancelTitle')}
        text={t('subscription.cancelText')}
        confirmTitle={t('subscription.cancelConfirm')}
        keepTitle={t('subscription.keep')}
        onConfirm={() => take('cancel')}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
