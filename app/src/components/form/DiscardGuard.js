import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useLocale} from '../../i18n/useLocale';
import {ConfirmSheet} from '../ConfirmSheet';

/**
 * Asks before the screen closes on unsaved changes. With `when={isDirty && !form.busy}`
 * a form may still leave by itself from inside `submit`.
 */
export function DiscardGuard({when}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(when, ({data}) => setHeldAction(data.action));
  return (
    <ConfirmSheet
      visible={heldAction !== null}
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmTitle={t('common.discard.confirm')}
      keepTitle={t('common.discard.keep')}
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  );
}
