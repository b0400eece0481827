import {LIMITS, reviewSchema} from '@fragrance-shop/rules';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {FormField} from '../../components/form/FormField';
import {useShopForm} from '../../components/form/useShopForm';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {OnlineSubmit} from '../../features/OnlineSubmit';
import {useLocale} from '../../i18n/useLocale';
import {StarsField} from './StarsField';

// The product is no field here, so a refusal about it shows at the form's foot.
const formSchema = reviewSchema.omit({productId: true});

export function ReviewForm({product, onSend}) {
  const {t, nameOf} = useLocale();
  const form = useShopForm(formSchema, {rating: 0, text: ''});
  return (
    <Screen
      footer={
        <OnlineSubmit
          form={form}
          title={t('reviews.form.send')}
          onPress={form.submit(onSend)}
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
        as={StarsField}
        label={t('reviews.form.rating')}
      />
      <FormField
        form={form}
        name="text"
        label={t('reviews.form.text')}
        placeholder={t('reviews.form.placeholder')}
        hint={t('reviews.form.hint')}
        countTo={LIMITS.reviewLength}
        optional
        multiline
      />
      <DiscardGuard when={form.formState.isDirty ? !form.busy : false} />
    </Screen>
  );
}
