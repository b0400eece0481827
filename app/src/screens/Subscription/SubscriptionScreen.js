import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Loaded} from '../../components/Loaded';
import {getAddresses} from '../../queries/addresses';
import {useCatalogueRead} from '../../queries/catalogue';
import {getSubscription} from '../../queries/subscription';
import {allReads, useRead} from '../../queries/useRead';
import {createSubscriptionService} from '../../services/SubscriptionService';
import {PlanDetails} from './PlanDetails';
import {PlanForm} from './PlanForm';
import {RunningPlan} from './RunningPlan';

function Subscription({subscription, addresses, settings}) {
  const service = createSubscriptionService(useDispatch());
  const [editing, setEditing] = useState(false);
  const running = subscription?.status === 'cancelled' ? null : subscription;
  const plan = {
    priceEGP: running?.priceEGP ?? settings.subscriptionPriceEGP,
    sizeMl: running?.sizeMl ?? settings.subscriptionSizeMl,
    addresses,
    settings,
  };
  const shared = {plan, service, header: <PlanDetails {...plan} />};
  return running && !editing ? (
    <RunningPlan
      subscription={running}
      onEdit={() => setEditing(true)}
      {...shared}
    />
  ) : (
    <PlanForm running={running} onClose={() => setEditing(false)} {...shared} />
  );
}

export function SubscriptionScreen() {
  const read = allReads([
    useRead(getSubscription),
    useRead(getAddresses),
    useCatalogueRead(),
  ]);
  return (
    <Loaded read={read}>
      {([subscription, addresses, {settings}]) => (
        <Subscription {...{subscription, addresses, settings}} />
      )}
    </Loaded>
  );
}
