import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {serverAddress} from '../services/serverAddress';
import {colors} from '../theme';
import {CachedImage} from './CachedImage';
import {Icon} from './Icon';

const FIRST_RETRY_MS = 4000;

const photoUri = (photoKey, size) =>
  `${serverAddress()}/media/${encodeURIComponent(photoKey)}?size=${size}`;

function Layer({uri}) {
  const [failed, setFailed] = useState(false);
  const [retries, setRetries] = useState(0);
  // Tab screens stay mounted, so a photo that failed offline must try again by itself.
  useEffect(() => {
    if (!failed) {
      return undefined;
    }
    const timer = setTimeout(
      () => {
        setRetries(retries + 1);
        setFailed(false);
      },
      FIRST_RETRY_MS * 2 ** retries,
    );
    return () => clearTimeout(timer);
  }, [failed, retries]);
  return failed ? null : (
    <CachedImage
      uri={uri}
      style={StyleSheet.absoluteFill}
      onError={() => setFailed(true)}
    />
  );
}

/**
 * A product photo over a plain placeholder, which is what shows when there is none or it fails.
 * `underSize` names a smaller copy that is already cached, to show while this one loads.
 */
export function Photo({photoKey, size = 'small', underSize, label, style}) {
  const layers = photoKey ? [underSize, size].filter(Boolean) : [];
  return (
    <View
      {...(label
        ? {accessible: true, role: 'img', 'aria-label': label}
        : {'aria-hidden': true})}
      style={[styles.frame, style]}>
      <Icon name="spray" size={size === 'small' ? 28 : 56} color="border" />
      {layers.map(each => (
        <Layer key={photoKey + each} uri={photoUri(photoKey, each)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
});
