import {NOTES_PER_LAYER} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';

function OrderButton({ordering: {size, order}, isEditing}) {
  const {t, money} = useLocale();
  const titleKey = isEditing ? 'create.name.save' : 'common.addToCartFor';
  return (
    <Button
      title={
        size
          ? t(titleKey, {price: money(size.priceEGP)})
          : t('common.addToCart')
      }
      disabled={!size}
      onPress={order}
      style={styles.main}
    />
  );
}

/** Back and Next, under the reason why the notes do not yet allow Next. */
export function Footer({step, problem, onBack, onNext, ...ordering}) {
  const {t} = useLocale();
  const reason =
    problem?.code === 'layer_needs_notes' ? 'needs' : 'unavailable';
  return (
    <>
      {problem ? (
        <Text
          role="status"
          aria-live="polite"
          variant="small"
          color="burgundy"
          maxFontSizeMultiplier={1.4}
          style={styles.reason}>
          {t(`create.notes.${reason}.${problem.layer}`, NOTES_PER_LAYER)}
        </Text>
      ) : null}
      <View style={styles.buttons}>
        {onBack ? (
          <Button
            kind="outline"
            title={t('common.back')}
            label={t('create.step.back')}
            onPress={onBack}
            style={styles.back}
          />
        ) : null}
        {step === 'name' ? (
          <OrderButton {...ordering} />
        ) : (
          <Button
            title={t('common.next')}
            disabled={!onNext}
            onPress={onNext}
            style={styles.main}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: {marginTop: -space.xs},
  buttons: {flexDirection: 'row', gap: space.sm},
  back: {minWidth: '22%'},
  main: {flex: 1, paddingHorizontal: space.xs},
});
