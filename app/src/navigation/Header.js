import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {IconButton} from '../components/Button';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useLocale} from '../i18n/useLocale';
import {openTab} from '../services/navigator';
import {selectCartCount} from '../store/cart';
import {selectOffline} from '../store/connection';
import {colors, radii, sizes, space} from '../theme';

function CartButton({onPress}) {
  const {t} = useLocale();
  const count = useSelector(selectCartCount);
  return (
    <Touchable
      label={t(count ? 'common.cartButtonCount' : 'common.cartButton', {count})}
      onPress={onPress}
      style={styles.side}>
      <Icon name="shopping-outline" />
      {count ? (
        <View style={styles.badge}>
          <Text
            variant="caption"
            weight="bold"
            color="onDark"
            maxFontSizeMultiplier={1}>
            {count}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

function OfflineBanner() {
  const {t} = useLocale();
  return useSelector(selectOffline) ? (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="onDark" />
      <Text variant="caption" weight="bold" color="onDark">
        {t('common.offlineBanner')}
      </Text>
      <Text variant="caption" color="onDark" style={styles.bannerHint}>
        {t('common.offlineBannerHint')}
      </Text>
    </View>
  ) : null;
}

/** A screen may set `headerTitle` to override its title, or to '' to hide it. */
export function Header({navigation, options, back}) {
  const {t} = useLocale();
  const {top} = useSafeAreaInsets();
  const title = options.headerTitle ?? options.title;
  return (
    <View style={[styles.header, {paddingTop: top}]}>
      <View style={styles.bar}>
        {back ? (
          <IconButton
            icon="back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <IconButton
            icon="magnify"
            label={t('common.search')}
            onPress={() => openTab('Catalogue', {focusSearch: true})}
          />
        )}
        <Text
          role={title ? 'heading' : undefined}
          variant="heading"
          color={options.isBrand ? 'teal' : 'ink'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          center
          ownWords
          style={styles.title}>
          {title}
        </Text>
        {options.hideCart ? (
          <View style={styles.side} />
        ) : (
          <CartButton
            onPress={() => navigation.navigate('Cart', undefined, {pop: true})}
          />
        )}
      </View>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {backgroundColor: colors.page},
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  title: {flex: 1},
  side: {width: sizes.target, alignItems: 'center', justifyContent: 'center'},
  badge: {
    position: 'absolute',
    top: 2,
    end: 0,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.burgundy,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    backgroundColor: colors.prose,
  },
  bannerHint: {flexShrink: 1},
});
