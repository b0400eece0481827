import {LAYERS, NOTES_PER_LAYER} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../i18n/useLocale';
import {colors} from '../../theme';

export function LayerTabs({draft, onSelect}) {
  const {t} = useLocale();
  return (
    <View role="tablist" style={styles.tabs}>
      {LAYERS.map(layer => {
        const isOpen = layer === draft.layer;
        const title = t('create.notes.tab', {
          layer: t(`common.layer.${layer}`),
          chosen: draft.noteIds[layer].length,
          max: NOTES_PER_LAYER.max,
        });
        return (
          <Touchable
            key={layer}
            role="tab"
            aria-selected={isOpen}
            label={title}
            onPress={() => onSelect(layer)}
            style={[styles.tab, isOpen && styles.open]}>
            <Text
              variant="large"
              weight={isOpen ? 'bold' : 'regular'}
              color={isOpen ? 'teal' : 'muted'}
              maxFontSizeMultiplier={1.3}
              center>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {
    flex: 1,
    justifyContent: 'center',
    paddingTop: 3,
    borderBottomWidth: 3,
    borderBottomColor: colors.clear,
  },
  open: {borderBottomColor: colors.teal},
});
