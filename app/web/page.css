@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}
@font-face {
  font-family: 'IBMPlexSansArabic-Medium';
  src: url('../assets/fonts/IBMPlexSansArabic-Medium.ttf');
}
@font-face {
  font-family: 'IBMPlexSansArabic-Bold';
  src: url('../assets/fonts/IBMPlexSansArabic-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
  /* A toast waits below the screen, where it must not make the page scrollable. */
  overflow: clip;
}
