import {LIMITS, reviewSchema} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {EmptyState} from '../../components/EmptyState';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {FormField} from '../../components/form/FormField';
import {useShopForm} from '../../components/form/useShopForm';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {OnlineSubmit} from '../../features/OnlineSubmit';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue} from '../../queries/catalogue';
import {getOwnReview, writeReview} from '../../queries/reviews';
import {useRead} from '../../queries/useRead';
import {RatingField} from './RatingField';

const formSchema = reviewSchema.omit({productId: true});

function ReviewForm({productId}) {
  const {t, nameOf} = useLocale();
  const product = useCatalogue().productsById.get(productId);
  const form = useShopForm(formSchema, {rating: 0, text: ''});
  const [send, {isSuccess}] = writeReview.useMutation();
  return (
    <Screen
      footer={
        <OnlineSubmit
          form={form}
          title={t('reviews.send')}
          busy={form.busy || isSuccess}
          onPress={form.submit(values => send({...values, productId}).unwrap())}
        />
      }>
      {product ? (
        <Text role="heading" aria-level={2} variant="title" ownWords>
          {nameOf(product)}
        </Text>
      ) : null}
      <FormField
        form={form}
        name="rating"
        as={RatingField}
        label={t('reviews.rating')}
      />
      <FormField
        form={form}
        name="text"
        label={t('reviews.text')}
        placeholder={t('reviews.prompt')}
        hint={t('reviews.moderated')}
        optional
        multiline
        countTo={LIMITS.reviewLength}
      />
      <DiscardGuard when={isSuccess ? false : form.formState.isDirty} />
    </Screen>
  );
}

function Outcome({review}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const words = {
    pending: {title: t('reviews.thanks'), text: t('reviews.pending')},
    none: {
      title: t('reviews.buyersOnly'),
      text: t('refusals.review_not_buyer'),
    },
  }[review?.status ?? 'none'] ?? {title: t('refusals.review_exists')};
  return (
    <EmptyState
      icon={review ? 'star-check-outline' : 'star-outline'}
      actionTitle={t('reviews.done')}
      onAction={() => navigation.goBack()}
      {...words}
    />
  );
}

/** The server's word decides what shows, so a review whose reply was lost still ends in thanks. */
export function WriteReviewScreen({route}) {
  const {id} = route.params;
  return (
    <Loaded read={useRead(getOwnReview, id)}>
      {({canReview, review}) =>
        canReview ? <ReviewForm productId={id} /> : <Outcome review={review} />
      }
    </Loaded>
  );
}
