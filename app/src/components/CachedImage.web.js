import {Image} from 'react-native';

export function CachedImage({uri, style, onError}) {
  return <Image source={{uri}} style={style} onError={onError} />;
}
