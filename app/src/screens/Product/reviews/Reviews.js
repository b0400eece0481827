import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useLocale} from '../../../i18n/useLocale';
import {getOwnReview, getReviews} from '../../../queries/reviews';
import {usePagedRead, useRead} from '../../../queries/useRead';
import {selectUser} from '../../../store/account';
import {PageSection} from '../PageSection';
import {PublishedReviews} from './PublishedReviews';
import {Review} from './Review';

const SHOWN_ON_THE_PAGE = 3;

/** A buyer's way to write a review, or theirs while nobody else can see it. */
function OwnReview({productId}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {canReview, review} = useRead(getOwnReview, productId).data ?? {};
  if (canReview) {
    return (
      <Button
        kind="outline"
        icon="pencil-outline"
        title={t('reviews.write')}
        onPress={() => navigation.navigate('WriteReview', {id: productId})}
      />
    );
  }
  return review && review.status !== 'published' ? (
    <>
      <Review review={review} author={t('reviews.you')} />
      <Notice text={t(`reviews.status.${review.status}`)} />
    </>
  ) : null;
}

export const Reviews = memo(function Reviews({productId, onOpenAll}) {
  const {t} = useLocale();
  const user = useSelector(selectUser);
  const read = usePagedRead(getReviews, productId);
  const total = read.firstPage?.summary.ratingCount ?? 0;
  return (
    <PageSection title={t('reviews.title')}>
      <PublishedReviews read={read} limit={SHOWN_ON_THE_PAGE} />
      {total > SHOWN_ON_THE_PAGE ? (
        <Button
          kind="outline"
          title={t('reviews.seeAll', {total})}
          onPress={onOpenAll}
        />
      ) : null}
      {user ? <OwnReview productId={productId} /> : null}
    </PageSection>
  );
});
