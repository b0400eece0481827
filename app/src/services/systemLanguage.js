import {I18nManager} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';

export const deviceLanguage = offered =>
  findBestLanguageTag(offered)?.languageTag ?? offered[0];

/**
 * The app's own layout turns at once, through `Directed`. This stored setting
 * brings the parts that the system draws into line at the next launch.
 */
export function tellSystemLanguage({isRtl}) {
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
}
