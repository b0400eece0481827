import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useLocale} from '../i18n/useLocale';
import {colors, sizes} from '../theme';

const DIRECTED = {
  back: {ltr: 'arrow-left', rtl: 'arrow-right'},
  forward: {ltr: 'arrow-right', rtl: 'arrow-left'},
  'chevron-forward': {ltr: 'chevron-right', rtl: 'chevron-left'},
};

/** Decoration only: the control around it carries the name. */
export function Icon({name, size = sizes.icon, color = 'ink', style}) {
  const {direction} = useLocale();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={DIRECTED[name]?.[direction] ?? name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
