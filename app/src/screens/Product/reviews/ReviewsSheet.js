import {MorePages} from '../../../components/PagedList';
import {Sheet} from '../../../components/Sheet';
import {useLocale} from '../../../i18n/useLocale';
import {getReviews} from '../../../queries/reviews';
import {usePagedRead} from '../../../queries/useRead';
import {PublishedReviews} from './PublishedReviews';

export function ReviewsSheet({productId, onClose}) {
  const {t} = useLocale();
  const read = usePagedRead(getReviews, productId, {
    refetchOnMountOrArgChange: false,
  });
  return (
    <Sheet visible title={t('reviews.title')} onClose={onClose}>
      <PublishedReviews read={read} />
      <MorePages read={read} />
    </Sheet>
  );
}
