import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconLine} from '../../components/IconLine';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {deleteAccount} from '../../queries/account';
import {openTab} from '../../services/navigator';
import {deletionPending} from '../../store/account';
import {endSession} from '../../store/session';

const GOES = ['details', 'saved', 'running'];
const STAYS = ['reviews', 'orders', 'underWay'];

export function DeleteAccountScreen() {
  const {t, errorText} = useLocale();
  const dispatch = useDispatch();
  const [send, {error, isLoading}] = deleteAccount.useMutation();
  const [asking, setAsking] = useState(false);

  async function confirm() {
    dispatch(deletionPending(true));
    const reply = await send();
    if (reply.error?.status < 500) {
      dispatch(deletionPending(false));
    }
    if (!reply.error) {
      openTab('Account');
      dispatch(endSession());
      showToast(t('account.delete.done'));
    }
  }

  return (
    <Screen
      footer={
        <>
          {error ? <Notice tone="error" text={errorText(error)} /> : null}
          <Button
            kind="danger"
            title={t('account.delete.submit')}
            busy={isLoading}
            onPress={() => setAsking(true)}
          />
        </>
      }>
      <Text variant="large">{t('account.delete.intro')}</Text>
      <Section title={t('account.delete.goesTitle')}>
        {GOES.map(key => (
          <IconLine
            key={key}
            icon="close"
            color="burgundy"
            text={t(`account.delete.goes.${key}`)}
          />
        ))}
      </Section>
      <Section title={t('account.delete.staysTitle')}>
        {STAYS.map(key => (
          <IconLine
            key={key}
            icon="check"
            text={t(`account.delete.stays.${key}`)}
          />
        ))}
      </Section>
      <ConfirmSheet
        visible={asking}
        title={t('account.delete.confirmTitle')}
        text={t('account.delete.confirmText')}
        confirmTitle={t('account.delete.confirm')}
        keepTitle={t('account.delete.keep')}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
