import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue} from '../../queries/catalogue';
import {getOwnReview, writeReview} from '../../queries/reviews';
import {useRead} from '../../queries/useRead';
import {ReviewForm} from './ReviewForm';

export function WriteReviewScreen({navigation, route}) {
  const {t, errorText} = useLocale();
  const {id} = route.params;
  const product = useCatalogue().productsById.get(id);
  const read = useRead(getOwnReview, id);
  const [send, {data: sent}] = writeReview.useMutation();
  const wayBack = {
    actionTitle: t('reviews.back'),
    onAction: () => navigation.popTo('Product', {id}),
  };

  function draw({canReview, review}) {
    const written = review ?? sent;
    if (written) {
      return (
        <EmptyState
          icon="check"
          title={t('reviews.thanks')}
          text={t(`reviews.status.${written.status}`)}
          {...wayBack}
        />
      );
    }
    return canReview ? (
      <ReviewForm
        product={product}
        onSend={values => send({...values, productId: id}).unwrap()}
      />
    ) : (
      <EmptyState
        icon="star-outline"
        title={t('reviews.notBuyer')}
        text={errorText({code: 'review_not_buyer'})}
        {...wayBack}
      />
    );
  }

  return <Loaded read={read}>{draw}</Loaded>;
}
