export const colors = {
  page: '#FFFFFF',
  panel: '#FBFBFB',
  divider: '#F3F3F3',
  skeleton: '#E0E0E0',
  border: '#D1D1D1',
  fieldBorder: '#8C8C8C',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',

  ink: '#1A1A1A',
  prose: '#313131',
  secondary: '#484848',
  muted: '#5F5F5F',
  hint: '#767676',
  onDark: '#FFFFFF',

  // Only `teal` has the contrast for text; the brighter two are for stars and decoration.
  teal: '#00726C',
  tealMid: '#00909E',
  tealBright: '#00AEBD',
  tealTrack: '#B3D5D3',
  tealPanel: '#E6F7F9',
  tealWash: '#F4FCFC',
  band: '#EDFDFF',
  bandStrong: '#D0F3F6',

  action: '#FACA0C',
  actionPressed: '#AF8F0F',
  actionWash: '#FEF7DA',
  burgundy: '#A90A42',
  burgundyWash: '#FBEEF2',
  saving: '#008000',
};

export const space = {xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24};

export const radii = {pill: 4, control: 8, sheet: 16, round: 999};

export const sizes = {target: 44, button: 48, header: 50, icon: 24};

/** Keeps lines readable on tablets and in a desktop browser. */
export const MAX_APP_WIDTH = 560;

export const fonts = {
  en: {regular: 'Inter-Regular', medium: 'Inter-Medium', bold: 'Inter-Bold'},
  ar: {
    regular: 'IBMPlexSansArabic-Regular',
    medium: 'IBMPlexSansArabic-Medium',
    bold: 'IBMPlexSansArabic-Bold',
  },
};

/** Arabic letters reach further above and below the line than Latin ones. */
export const MIN_ARABIC_LEADING = 1.55;

export const textVariants = {
  hero: {size: 26, line: 31, weight: 'bold'},
  display: {size: 22, line: 28, weight: 'bold'},
  title: {size: 19, line: 25, weight: 'bold'},
  heading: {size: 16, line: 22, weight: 'bold'},
  large: {size: 16, line: 22, weight: 'regular'},
  body: {size: 14, line: 21, weight: 'regular'},
  label: {size: 14, line: 19, weight: 'medium'},
  small: {size: 13, line: 18, weight: 'regular'},
  caption: {size: 12, line: 16, weight: 'regular'},
  eyebrow: {size: 12, line: 16, weight: 'medium', capitals: true},
};
