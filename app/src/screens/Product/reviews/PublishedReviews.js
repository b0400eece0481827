import {Loaded} from '../../../components/Loaded';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {RatingSummary} from './RatingSummary';
import {Review} from './Review';

/** The rating and the newest reviews of a paged `read`, up to `limit`. */
export function PublishedReviews({read, limit}) {
  const {t} = useLocale();
  return (
    <Loaded read={read}>
      {reviews =>
        reviews.length === 0 ? (
          <Text color="muted">{t('reviews.none')}</Text>
        ) : (
          <>
            <RatingSummary summary={read.firstPage.summary} />
            {reviews.slice(0, limit).map(review => (
              <Review key={review.id} review={review} />
            ))}
          </>
        )
      }
    </Loaded>
  );
}
