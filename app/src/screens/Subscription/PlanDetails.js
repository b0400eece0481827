import {IconLine} from '../../components/IconLine';
import {IntroBand} from '../../components/IntroBand';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';

export function PlanDetails({priceEGP, sizeMl}) {
  const {t, money} = useLocale();
  return (
    <IntroBand title={t('subscription.title')}>
      <Text variant="heading" color="teal">
        {t('subscription.price', {price: money(priceEGP)})}
      </Text>
      <IconLine
        icon="bottle-tonic-outline"
        text={t('subscription.bottle', {ml: sizeMl})}
      />
      <IconLine icon="cash" text={t('subscription.payment')} />
      <IconLine icon="pause-circle-outline" text={t('subscription.freedom')} />
    </IntroBand>
  );
}
