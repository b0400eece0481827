import {REVIEW_STATUSES} from '@fragrance-shop/rules';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {getReviewQueue, moderateReview} from '../../../queries/admin';
import {StepButtons} from '../StepButtons';
import {Queue} from './Queue';
import {QueueCard} from './QueueCard';

const VERDICTS = {published: 'submit', hidden: 'outline'};

function Review({review}) {
  const {t, date, nameOf, isolate} = useLocale();
  const steps = Object.entries(VERDICTS)
    .filter(([status]) => status !== review.status)
    .map(([status, kind]) => ({
      title: t(`admin.reviews.step.${status}`),
      kind,
      request: {id: review.id, status},
    }));
  return (
    <QueueCard title={nameOf(review.product)} aside={date(review.createdAt)}>
      <Text variant="label" color="teal">
        {t('admin.reviews.rating', {
          rating: review.rating,
          name: isolate(review.authorName ?? t('admin.reviews.anonymous')),
        })}
      </Text>
      {review.text ? (
        <Text color="prose" ownWords>
          {review.text}
        </Text>
      ) : null}
      <StepButtons endpoint={moderateReview} steps={steps} />
    </QueueCard>
  );
}

export function ReviewsScreen() {
  return (
    <Queue
      endpoint={getReviewQueue}
      statuses={REVIEW_STATUSES}
      statusKey="admin.reviews.status"
      icon="star-check-outline"
      renderItem={review => <Review review={review} />}
    />
  );
}
