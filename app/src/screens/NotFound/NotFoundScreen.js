import {EmptyState} from '../../components/EmptyState';
import {useLocale} from '../../i18n/useLocale';
import {openTab} from '../../services/navigator';

export function NotFoundScreen() {
  const {t} = useLocale();
  return (
    <EmptyState
      icon="link-variant-off"
      title={t('common.notFoundTitle')}
      actionTitle={t('common.goHome')}
      onAction={() => openTab('Home')}
    />
  );
}
