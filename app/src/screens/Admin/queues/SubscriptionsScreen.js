import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {AddressLines} from '../../../features/addresses/AddressLines';
import {useLocale} from '../../../i18n/useLocale';
import {getAllSubscriptions, settleShipment} from '../../../queries/admin';
import {StepButtons} from '../StepButtons';
import {Queue} from './Queue';
import {QueueCard} from './QueueCard';

const VIEWS = ['active', 'failed', 'paused'];

function Subscription({subscription}) {
  const {t, date, money, list, errorText} = useLocale();
  const {id, status, families, nextShipDate, problem} = subscription;
  const steps = [
    {
      title: t('admin.subscriptions.retry'),
      kind: 'submit',
      request: {id, step: 'retry'},
    },
    {
      title: t('admin.subscriptions.skip'),
      kind: 'outline',
      request: {id, step: 'skip'},
      confirm: {
        title: t('admin.subscriptions.skipTitle'),
        confirmTitle: t('admin.subscriptions.skipYes'),
      },
    },
  ];
  return (
    <QueueCard
      title={subscription.customerName}
      aside={money(subscription.priceEGP)}>
      <Text color="secondary">
        {list(families.map(family => t(`common.family.${family}`)))}
      </Text>
      {status === 'active' ? (
        <Text variant="label">
          {t('admin.subscriptions.next', {
            date: date(nextShipDate),
          })}
        </Text>
      ) : null}
      <AddressLines address={subscription.address} />
      {problem ? (
        <>
          <Notice
            tone="warning"
            text={t('admin.subscriptions.due', {
              date: date(problem.date),
              reason: errorText(problem),
            })}
          />
          <StepButtons endpoint={settleShipment} steps={steps} />
        </>
      ) : null}
    </QueueCard>
  );
}

export function SubscriptionsScreen() {
  return (
    <Queue
      endpoint={getAllSubscriptions}
      statuses={VIEWS}
      statusKey="admin.subscriptions.view"
      param="view"
      icon="calendar-check-outline"
      renderItem={subscription => <Subscription subscription={subscription} />}
    />
  );
}
