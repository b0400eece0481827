import {Fragment} from 'react';
import {useSelector} from 'react-redux';
import {EmptyState} from '../components/EmptyState';
import {SignIn} from '../features/account/SignIn';
import {useLocale} from '../i18n/useLocale';
import {selectUser} from '../store/account';

/** A guest signs in where they are, and the screen they asked for then takes its place. */
export function AccessGate({access, routeName, children}) {
  const {t} = useLocale();
  const userId = useSelector(state => selectUser(state)?.id);
  const isStaff = useSelector(state => selectUser(state)?.role === 'staff');
  if (!userId) {
    return <SignIn forScreen={routeName} />;
  }
  if (access === 'staff' && !isStaff) {
    return <EmptyState icon="lock-outline" title={t('common.staffOnly')} />;
  }
  return <Fragment key={userId}>{children}</Fragment>;
}
