import {EmptyState} from '../../components/EmptyState';
import {CardsSkeleton} from '../../components/ProductGrid';
import {useLocale} from '../../i18n/useLocale';

/** What an empty grid shows once a search or a filter has had its say. */
export function NoMatch({search, ...action}) {
  const {t} = useLocale();
  return search.isWaiting ? (
    <CardsSkeleton />
  ) : (
    <EmptyState
      icon="magnify"
      title={t('catalogue.noMatch')}
      text={t(
        search.query ? 'catalogue.noMatchSearch' : 'catalogue.noMatchFilters',
      )}
      {...action}
    />
  );
}
