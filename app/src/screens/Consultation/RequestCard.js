import {nextConsultationStatuses} from '@fragrance-shop/rules';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LinkButton} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {StatusPill} from '../../components/orders/StatusPill';
import {Card} from '../../components/Section';
import {Text} from '../../components/Text';
import {RequestDetails} from '../../features/consultations/RequestDetails';
import {useLocale} from '../../i18n/useLocale';
import {changeConsultationStatus} from '../../queries/consultations';
import {space} from '../../theme';

function CancelLink({id}) {
  const {t, errorText} = useLocale();
  const [change, {error, isLoading}] = changeConsultationStatus.useMutation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {error ? <Notice tone="error" text={errorText(error)} /> : null}
      <LinkButton
        color="burgundy"
        title={t('consultation.cancel')}
        disabled={isLoading}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t('consultation.cancelTitle')}
        confirmTitle={t('consultation.cancelConfirm')}
        keepTitle={t('consultation.keep')}
        onConfirm={() => change({id, status: 'cancelled'})}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function RequestCard({request}) {
  const {t, date} = useLocale();
  const {id, status, createdAt} = request;
  return (
    <Card>
      <View style={styles.head}>
        <StatusPill
          status={status}
          title={t(`consultation.status.${status}`)}
        />
        <Text variant="small" color="muted">
          {date(createdAt)}
        </Text>
      </View>
      <RequestDetails request={request} />
      {nextConsultationStatuses(status, 'customer').includes('cancelled') ? (
        <CancelLink id={id} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
