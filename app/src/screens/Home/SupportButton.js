import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/Button';
import {useSupport} from '../../features/support/useSupport';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';

const SIZE = 54;

/** The room that the page leaves at its end, so that the button covers nothing there. */
export const SUPPORT_CLEARANCE = SIZE + 2 * space.md;

export function SupportButton() {
  const {t} = useLocale();
  const openChat = useSupport();
  return (
    <IconButton
      icon="whatsapp"
      size={28}
      color="onDark"
      label={t('common.support')}
      onPress={() => openChat()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: space.md,
    end: space.gutter,
    width: SIZE,
    height: SIZE,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radii.round,
    backgroundColor: colors.teal,
  },
});
