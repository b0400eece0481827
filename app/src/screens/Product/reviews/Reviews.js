import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/Button';
import {Loaded} from '../../../components/Loaded';
import {Notice} from '../../../components/Notice';
import {MorePages} from '../../../components/PagedList';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {getOwnReview, getReviews} from '../../../queries/reviews';
import {usePagedRead, useRead} from '../../../queries/useRead';
import {selectUser} from '../../../store/account';
import {PageSection} from '../PageSection';
import {RatingSummary} from './RatingSummary';
import {Review} from './Review';

function OwnReview({productId}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {canReview, review} = useRead(getOwnReview, productId).data ?? {};
  if (review?.status === 'pending') {
    return (
      <Review review={review}>
        <Notice icon="clock-outline" text={t('reviews.pending')} />
      </Review>
    );
  }
  return canReview ? (
    <Button
      kind="outline"
      icon="pencil-outline"
      title={t('reviews.write')}
      onPress={() => navigation.navigate('WriteReview', {id: productId})}
    />
  ) : null;
}

export const Reviews = memo(function Reviews({product}) {
  const {t} = useLocale();
  const userId = useSelector(state => selectUser(state)?.id);
  const read = usePagedRead(getReviews, product.id);
  // The catalogue already says when there are none, which also serves offline.
  const known = read.data ?? (product.ratingCount === 0 ? [] : undefined);
  return (
    <PageSection title={t('reviews.title')}>
      {known?.length > 0 ? (
        <RatingSummary summary={read.firstPage.summary} />
      ) : null}
      {known?.length === 0 ? (
        <Text color="secondary">{t('reviews.none')}</Text>
      ) : null}
      {userId ? <OwnReview key={userId} productId={product.id} /> : null}
      <Loaded read={{...read, data: known}}>
        {reviews =>
          reviews.map(review => <Review key={review.id} review={review} />)
        }
      </Loaded>
      <MorePages read={read} />
    </PageSection>
  );
});
