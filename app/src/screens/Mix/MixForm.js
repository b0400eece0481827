import {LIMITS, mixVolumesMl, scentNameSchema} from '@fragrance-shop/rules';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {FieldFrame} from '../../components/form/FieldFrame';
import {FormField} from '../../components/form/FormField';
import {useShopForm} from '../../components/form/useShopForm';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SizeTiles} from '../../components/SizeTiles';
import {Text} from '../../components/Text';
import {useAddToCart} from '../../features/cart/useAddToCart';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';
import {mixOffer} from './mixOffer';
import {MixPreview} from './MixPreview';
import {MixSlot} from './MixSlot';
import {PickerModal} from './PickerModal';

const SLOTS = ['a', 'b'];
const nameForm = z.object({name: scentNameSchema});

export function MixForm({catalogue}) {
  const {t, money, nameOf, isolate} = useLocale();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const addToCart = useAddToCart();
  const form = useShopForm(nameForm, {name: ''});
  const [ids, setIds] = useState({});
  const [openSlot, setOpenSlot] = useState(null);
  const [ratioA, setRatioA] = useState(50);
  const [wantedMl, setWantedMl] = useState(null);
  const [isAdded, setIsAdded] = useState(false);
  const {productsById, notesById} = catalogue;
  const [a, b] = SLOTS.map(slot => productsById.get(ids[slot]));
  const {sizes, size, problem} = mixOffer(a, b, wantedMl);

  const addMix = form.submit(({name}) => {
    const scent = {name, mixA: a.id, mixB: b.id, ratioA};
    const item = {type: 'mix', scent, sizeMl: size.ml};
    setIsAdded(
      addToCart({...item, unitPriceEGP: size.priceEGP}, {quiet: true}),
    );
  });

  // Leaving waits a render, so that the guard below has stood down.
  useEffect(() => {
    if (isAdded) {
      navigation.popTo('Cart');
    }
  }, [isAdded, navigation]);

  function sizeHint() {
    const [mlA, mlB] = mixVolumesMl(size.ml, ratioA);
    const [nameA, nameB] = [a, b].map(each => isolate(nameOf(each)));
    return t('mix.sizeHint', {mlA, mlB, nameA, nameB});
  }

  return (
    <Screen
      contentStyle={styles.page}
      footer={
        <Button
          title={
            size
              ? t('common.addToCartFor', {price: money(size.priceEGP)})
              : t('common.addToCart')
          }
          disabled={!size}
          busy={isAdded}
          onPress={addMix}
        />
      }>
      <View style={styles.slots}>
        <Text color="secondary">{t('mix.intro')}</Text>
        {SLOTS.map(slot => (
          <MixSlot
            key={slot}
            title={t(`mix.slot.${slot}`)}
            product={productsById.get(ids[slot])}
            isRefused={Boolean(problem)}
            onPress={() => {
              Keyboard.dismiss();
              setOpenSlot(slot);
            }}
          />
        ))}
        {problem ? <Notice tone="error" text={t(problem)} /> : null}
      </View>
      <MixPreview
        {...{a, b, ratioA, notesById}}
        paused={!isFocused || openSlot !== null}
        onRatio={setRatioA}
      />
      <FormField
        form={form}
        name="name"
        label={t('mix.name')}
        placeholder={t('mix.nameHint')}
        countTo={LIMITS.scentNameLength.max}
        enterKeyHint="done"
      />
      {size ? (
        <FieldFrame label={t('common.size')} hint={sizeHint()}>
          <SizeTiles
            sizes={sizes}
            selectedMl={size.ml}
            onSelect={setWantedMl}
          />
        </FieldFrame>
      ) : null}
      {openSlot ? (
        <PickerModal
          title={t(`mix.pick.${openSlot}`)}
          catalogue={catalogue}
          chosenId={ids[openSlot]}
          onPick={({id}) => {
            setIds({...ids, [openSlot]: id});
            setOpenSlot(null);
          }}
          onClose={() => setOpenSlot(null)}
        />
      ) : null}
      <DiscardGuard when={isAdded ? false : form.formState.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {gap: space.gutter, paddingTop: space.xs},
  slots: {gap: space.sm},
});
