import {LIMITS, priceLine} from '@fragrance-shop/rules';
import {useEffect} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {CardsSkeleton} from '../../components/ProductGrid';
import {ActionBar} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {useAddToCart} from '../../features/cart/useAddToCart';
import {ProductPicker} from '../../features/catalogue/ProductPicker';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogueRead} from '../../queries/catalogue';
import {openTab} from '../../services/navigator';
import {BoxTray} from './BoxTray';
import {useSampleBox} from './useSampleBox';

const isSample = product => product.isSample;
const boxOf = sampleIds => ({type: 'discoveryBox', sampleIds});

function BoxBuilder({catalogue, navigation, linkedId}) {
  const {t, money} = useLocale();
  const addToCart = useAddToCart();
  const {ids, add, remove, toggle, handOver} = useSampleBox();
  const {productsById, settings} = catalogue;
  const {unitPriceEGP} = priceLine(boxOf(ids), catalogue);

  useEffect(() => {
    if (linkedId === undefined) {
      return;
    }
    navigation.replaceParams({});
    if (productsById.get(linkedId)?.isSample) {
      add(linkedId);
    } else {
      showToast(t('discovery.notOffered'));
    }
  }, [add, linkedId, navigation, productsById, t]);

  const addBox = () =>
    handOver(sampleIds => addToCart({...boxOf(sampleIds), unitPriceEGP}));

  return (
    <>
      <BoxTray
        samples={ids.map(id => productsById.get(id))}
        samplePriceEGP={settings.samplePriceEGP}
        onRemove={remove}
      />
      <ProductPicker
        catalogue={catalogue}
        offers={isSample}
        chosenIds={ids}
        price={money(settings.samplePriceEGP)}
        onPick={toggle}
      />
      <ActionBar>
        <Button
          title={
            unitPriceEGP
              ? t('common.addToCartFor', {price: money(unitPriceEGP)})
              : t('common.addToCart')
          }
          disabled={!unitPriceEGP}
          onPress={addBox}
        />
      </ActionBar>
    </>
  );
}

export function DiscoveryBoxScreen({navigation, route}) {
  const {t} = useLocale();
  const read = useCatalogueRead();
  return (
    <Loaded read={read} skeleton={<CardsSkeleton />}>
      {catalogue =>
        catalogue.products.filter(isSample).length >= LIMITS.boxSamples.min ? (
          <BoxBuilder
            catalogue={catalogue}
            navigation={navigation}
            linkedId={route.params?.add}
          />
        ) : (
          <EmptyState
            icon="test-tube-empty"
            title={t('discovery.none')}
            text={t('discovery.noneText')}
            actionTitle={t('catalogue.browse')}
            onAction={() => openTab('Catalogue')}
          />
        )
      }
    </Loaded>
  );
}
