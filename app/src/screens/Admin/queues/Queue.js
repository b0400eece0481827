import {useState} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {useLocale} from '../../../i18n/useLocale';
import {usePagedRead} from '../../../queries/useRead';
import {StatusFilter} from '../StatusFilter';

/** A staff list with one group for each status, opening on the first. */
export function Queue({
  endpoint,
  statuses,
  statusKey,
  param = 'status',
  icon,
  renderItem,
}) {
  const {t} = useLocale();
  const [status, setStatus] = useState(statuses[0]);
  return (
    <PagedList
      read={usePagedRead(endpoint, {[param]: status})}
      header={
        <StatusFilter
          statuses={statuses}
          value={status}
          onChange={setStatus}
          titleOf={each => t(`${statusKey}.${each}`)}
        />
      }
      empty={
        <EmptyState
          icon={icon}
          title={t('admin.emptyQueue')}
          text={t('admin.emptyQueueText')}
        />
      }
      renderItem={renderItem}
    />
  );
}
