import {
  consultationSchema,
  OPEN_CONSULTATION_STATUSES,
} from '@fragrance-shop/rules';
import {useSelector} from 'react-redux';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {useShopForm} from '../../components/form/useShopForm';
import {IntroBand} from '../../components/IntroBand';
import {Loaded} from '../../components/Loaded';
import {MorePages} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {OnlineSubmit} from '../../features/OnlineSubmit';
import {useLocale} from '../../i18n/useLocale';
import {
  getConsultations,
  requestConsultation,
} from '../../queries/consultations';
import {usePagedRead} from '../../queries/useRead';
import {selectUser} from '../../store/account';
import {RequestCard} from './RequestCard';
import {requestDefaults, RequestFields} from './RequestFields';

const isOpen = ({status}) => OPEN_CONSULTATION_STATUSES.includes(status);

function Requests({read}) {
  const {t} = useLocale();
  return read.data?.length === 0 ? null : (
    <Section title={t('consultation.requests')}>
      <Loaded read={read}>
        {requests =>
          requests.map(each => <RequestCard key={each.id} request={each} />)
        }
      </Loaded>
      <MorePages read={read} />
    </Section>
  );
}

export function ConsultationScreen() {
  const {t} = useLocale();
  const user = useSelector(selectUser);
  const read = usePagedRead(getConsultations);
  const [send] = requestConsultation.useMutation();
  const form = useShopForm(consultationSchema, requestDefaults(user));
  const {isDirty} = form.formState;
  const canAsk = !read.data?.some(isOpen);

  const submit = form.submit(async values => {
    await send(values).unwrap();
    // The button stays busy until the request can take the form's place.
    await read.retry();
    form.reset();
    showToast(t('consultation.sent'));
  });

  return (
    <Screen
      footer={
        canAsk ? (
          <OnlineSubmit
            form={form}
            title={t('consultation.submit')}
            onPress={submit}
          />
        ) : null
      }>
      <IntroBand title={t('consultation.title')}>
        <Text color="prose">
          {t(canAsk ? 'consultation.intro' : 'consultation.oneAtATime')}
        </Text>
      </IntroBand>
      {canAsk ? <RequestFields form={form} /> : null}
      <Requests read={read} />
      <DiscardGuard when={canAsk ? isDirty : false} />
    </Screen>
  );
}
