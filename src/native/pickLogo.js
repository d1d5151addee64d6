import {launchImageLibrary} from 'react-native-image-picker';
import {ensure} from '~domain/errors';
import {imageType} from '~domain/images';

/** The chosen image as base64, shrunk to print at 300 dpi, or null if none is. */
export const pickLogo = async () => {
  const {didCancel, errorCode, assets} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    includeBase64: true,
    maxWidth: 600,
    maxHeight: 240,
    // Together these make iOS convert HEIC, which the printers cannot draw.
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  ensure(errorCode !== 'permission', 'photoAccessDenied');
  const base64 = assets?.[0]?.base64 ?? '';
  ensure(imageType(base64), 'imageUnreadable');
  return base64;
};
