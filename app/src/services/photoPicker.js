import {launchImageLibrary} from 'react-native-image-picker';

// Twice the largest size that the shop stores, and far quicker to send than a camera's original.
const LONGEST_SIDE_PX = 2400;

/** Resolves to a file for FormData, or to null if the user backs out. */
export async function pickPhoto() {
  const {assets, errorCode} = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    maxWidth: LONGEST_SIDE_PX,
    maxHeight: LONGEST_SIDE_PX,
    quality: 0.9,
  });
  if (errorCode) {
    throw new Error(errorCode);
  }
  const photo = assets?.[0];
  return photo
    ? {uri: photo.uri, type: photo.type, name: 'photo', size: photo.fileSize}
    : null;
}
