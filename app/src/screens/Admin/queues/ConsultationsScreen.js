import {
  CONSULTATION_STATUSES,
  nextConsultationStatuses,
} from '@fragrance-shop/rules';
import {RequestDetails} from '../../../features/consultations/RequestDetails';
import {useLocale} from '../../../i18n/useLocale';
import {getConsultationQueue} from '../../../queries/admin';
import {changeConsultationStatus} from '../../../queries/consultations';
import {ContactLinks} from '../ContactLinks';
import {StepButtons} from '../StepButtons';
import {Queue} from './Queue';
import {QueueCard} from './QueueCard';

function Request({request}) {
  const {t, date} = useLocale();
  const steps = nextConsultationStatuses(request.status, 'staff').map(
    status => ({
      title: t(`admin.consultations.${status}`),
      kind: status === 'cancelled' ? 'danger' : 'outline',
      request: {id: request.id, status},
      confirm: status === 'cancelled' && {
        title: t('consultation.cancelTitle'),
        confirmTitle: t('consultation.cancelConfirm'),
        keepTitle: t('consultation.keep'),
      },
    }),
  );
  return (
    <QueueCard title={request.customerName} aside={date(request.createdAt)}>
      <RequestDetails request={request} />
      <ContactLinks phone={request.phone} />
      <StepButtons endpoint={changeConsultationStatus} steps={steps} />
    </QueueCard>
  );
}

export function ConsultationsScreen() {
  return (
    <Queue
      endpoint={getConsultationQueue}
      statuses={CONSULTATION_STATUSES}
      statusKey="consultation.status"
      icon="phone-check-outline"
      renderItem={request => <Request request={request} />}
    />
  );
}
